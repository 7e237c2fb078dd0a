import { beforeEach, expect, test } from 'bun:test';

import { entitlements, pendingOps, syncState } from '@/db/schema';

import { bunConnection } from '../../../test/support/bun-connection';
import { openDatabase } from '../../../test/support/open-database';
import { localSubscriptions } from '../subscription';

let database;
let stored;
const storage = {
	getItem: async (key) => stored.get(key) ?? null,
	setItem: async (key, value) => void stored.set(key, value),
	removeItem: async (key) => void stored.delete(key),
};
const service = (overrides = {}) =>
	localSubscriptions({
		database: () => database,
		storage,
		approve: async () => true,
		pull: async () => {},
		...overrides,
	});
const tier = async () => (await service().getEntitlement()).tier;
const clear = (table) => database.write((writer) => writer.sql.delete(table).run());
async function signIn(accountId) {
	await clear(syncState);
	await database.write((writer) =>
		writer.sql.insert(syncState).values({ accountId, email: 'a@example.com', cursor: 0 }).run()
	);
}
const fail = () => Promise.reject(new Error('unavailable'));

beforeEach(async () => {
	stored = new Map();
	database = await openDatabase(bunConnection(), () => new Date(2027, 0, 31, 12));
	await signIn('one');
});

test('it offers the four tiers', async () => {
	expect((await service().getOffers()).map((offer) => offer.tier)).toEqual([
		'free',
		'premium',
		'investment',
		'bundle',
	]);
});

test('a purchase lasts a month and is queued for the account', async () => {
	expect(await service().purchase('premium')).toBe('bought');
	expect(await service().getEntitlement()).toMatchObject({
		tier: 'premium',
		expiresAt: new Date(2027, 1, 28, 12).getTime(),
	});
	expect(await database.read((db) => db.select().from(pendingOps))).toMatchObject([
		{ entity: 'entitlement' },
	]);
});

test('a cancelled or refused purchase changes nothing', async () => {
	await service().purchase('premium');
	expect(await service({ approve: async () => false }).purchase('bundle')).toBe('cancelled');
	expect(await service().purchase('free')).toBe('refused');
	expect(await tier()).toBe('premium');
});

test('a guest cannot buy, never reaches the server, and inherits nothing', async () => {
	await service().purchase('bundle');
	await clear(syncState);
	expect(await service().purchase('bundle')).toBe('refused');
	expect((await service({ pull: fail }).restore()).tier).toBe('free');
	expect(stored.size).toBe(0);
});

test('the cache stands in for the row, for its own account only', async () => {
	await service().purchase('bundle');
	await clear(entitlements);
	expect(await tier()).toBe('bundle');
	await signIn('two');
	expect(await tier()).toBe('free');
});

test('a damaged or full cache stops nothing', async () => {
	stored.set('entitlement', '{"accountId":"one","row":');
	expect(await tier()).toBe('free');
	expect(await service({ storage: { ...storage, setItem: fail } }).purchase('premium')).toBe(
		'bought'
	);
	expect(await tier()).toBe('premium');
});

test('restoring brings what another phone bought, and keeps the tier when offline', async () => {
	const row = {
		id: 'me',
		updatedAt: 1,
		deleted: false,
		tier: 'investment',
		expiresAt: null,
		lastCheckedAt: 1,
	};
	const pull = () => database.write((writer) => writer.accept('entitlement', [row]));
	expect((await service({ pull }).restore()).tier).toBe('investment');
	await expect(service({ pull: fail }).restore()).rejects.toThrow('unavailable');
	expect(await tier()).toBe('investment');
});
