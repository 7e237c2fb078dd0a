import type { Database } from '@/db/database';
import { readOps, settleOps } from '@/db/pending-ops';
import type { Sql } from '@/db/rows';
import { acceptPull, readAccount, type Account } from '@/db/sync-state';
import { MAX_PUSH_OPS, type Op } from '@/domain/sync-contract';

import { failedWith, type AccountApi } from './api';

/** The database was erased, or joined another account. */
export class AccountGone extends Error {}

/** Opens every read and write here, so that nothing crosses from one account to another. */
export async function ownAccount(db: Sql, api: AccountApi): Promise<Account> {
	const account = await readAccount(db);
	if (account?.accountId !== api.session.accountId) throw new AccountGone();
	return account;
}

/** Gives the reason for each op that was refused, or null if the batch must be smaller. */
async function send(api: AccountApi, ops: readonly Op[]): Promise<Map<number, string> | null> {
	try {
		const { refused } = await api.push(ops);
		return new Map(refused.map(({ index, reason }) => [index, reason]));
	} catch (error) {
		if (!failedWith(error, 'too_large')) throw error;
		return ops.length > 1 ? null : new Map([[0, 'too_large']]);
	}
}

async function pushQueue(database: Database, api: AccountApi): Promise<void> {
	for (let limit = MAX_PUSH_OPS; ;) {
		const ops = await database.read((db) => ownAccount(db, api).then(() => readOps(db, limit)));
		if (ops.length === 0) return;
		const refusals = await send(api, ops);
		if (!refusals) {
			limit = Math.ceil(ops.length / 2);
			continue;
		}
		await database.write(async (writer) => {
			await ownAccount(writer.sql, api);
			const taken = ops.filter((_, index) => !refusals.has(index));
			await settleOps(writer, taken);
			for (const [index, reason] of refusals)
				await settleOps(writer, ops.slice(index, index + 1), reason);
		});
	}
}

async function pullChanges(database: Database, api: AccountApi): Promise<void> {
	for (let more = true; more;) {
		const { cursor } = await database.read((db) => ownAccount(db, api));
		const page = await api.pull(cursor);
		more = await database.write(async (writer) => {
			// The device may have left and rejoined the account since: this page is then stale.
			if ((await ownAccount(writer.sql, api)).cursor !== cursor) return true;
			await acceptPull(writer, page);
			return page.more;
		});
	}
}

/** The pull comes second, because it is how an op that lost learns of the row that won. */
export async function exchange(database: Database, api: AccountApi): Promise<void> {
	await pushQueue(database, api);
	await pullChanges(database, api);
}
