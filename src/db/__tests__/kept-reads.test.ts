import { expect, test } from 'bun:test';

import { bunConnection } from '../../../test/support/bun-connection';
import { openDatabase } from '../../../test/support/open-database';
import { readSpending } from '../spending';

const purchase = (occurredAt, amount) => ({
	id: 'one',
	expenseId: null,
	amount,
	merchant: '',
	occurredAt: `${occurredAt}T10:00:00`,
	timeKnown: true,
	source: 'manual',
	parsedConfidence: null,
});
const spent = async (db) =>
	(await readSpending(db, '2026-11', '2027-01')).map(
		({ month, amounts }) => `${month} ${amounts}`
	);

test('months that were already read follow every kind of change', async () => {
	const database = await openDatabase(bunConnection());
	const after = async (work) => {
		await database.write(work).catch(() => {});
		return database.read(spent);
	};
	expect(await database.read(spent)).toEqual([]);
	expect(
		await after((writer) => writer.save('transaction', [purchase('2026-11-30', 5)]))
	).toEqual(['2026-11 5']);
	expect(
		await after((writer) => writer.save('transaction', [purchase('2027-01-01', 5)]))
	).toEqual(['2027-01 5']);

	const pulled = { ...purchase('2026-12-05', 7), deleted: false, updatedAt: 4e12 };
	expect(await after((writer) => writer.accept('transaction', [pulled]))).toEqual(['2026-12 7']);
	expect(
		await after((writer) =>
			writer.saveStamped('transaction', [{ ...pulled, ...purchase('2026-11-02', 8) }])
		)
	).toEqual(['2026-11 8']);

	const rolledBack = async (writer) => {
		await writer.patch('transaction', ['one'], { deleted: true });
		await spent(writer.sql);
		throw new Error('Roll back');
	};
	expect(await after(rolledBack)).toEqual(['2026-11 8']);

	await database.erase();
	expect(await database.read(spent)).toEqual([]);
});
