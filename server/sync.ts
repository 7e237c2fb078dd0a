import { type Entity, type Row, supersedes } from '../src/domain/records';
import { type Op, PULL_PAGE_SIZE, type PullReply } from '../src/domain/sync-contract';
import { ApiError } from './api-error';
import type { Database } from './db/schema';

type Change = { entity: Entity; row: Row };

const keyOf = ({ entity, row }: Change): string => `${entity} ${row.id}`;

/** A body was checked against its entity's schema before it was stored. */
export const toChange = ({ entity, body }: { entity: Entity; body: string }) =>
	({ entity, row: JSON.parse(body) }) as Op;

/**
 * The winner for each row that an op differs from. A stored row that wins is included, and so
 * stamped afresh, because the losing device's cursor may already be past it.
 */
function settle(stored: readonly Change[], ops: readonly Change[]): Change[] {
	const holders = new Map(stored.map((change) => [keyOf(change), change]));
	const contested = new Map<string, Change>();
	for (const op of ops) {
		const key = keyOf(op);
		const holder = contested.get(key) ?? holders.get(key);
		if (!holder || supersedes(op.row, holder.row)) contested.set(key, op);
		else if (supersedes(holder.row, op.row)) contested.set(key, holder);
	}
	return [...contested.values()];
}

export async function push(db: Database, accountId: string, ops: readonly Op[]): Promise<void> {
	if (ops.length === 0) return;
	await db.transaction().execute(async (trx) => {
		// Locks the account until the commit, so stamps become visible in the order they were given.
		const account = await trx
			.updateTable('accounts')
			.set((row) => ({ stamp: row.ref('stamp') }))
			.where('id', '=', accountId)
			.returning('stamp')
			.executeTakeFirstOrThrow(() => new ApiError('unauthorized'));

		const ids = ops.map(({ row }) => row.id);
		const stored = await trx
			.selectFrom('records')
			.select(['entity', 'body'])
			.where('accountId', '=', accountId)
			.where('id', 'in', ids)
			.execute();
		const winners = settle(stored.map(toChange), ops);
		if (winners.length === 0) return;

		// Keeping up with the clock puts new stamps past every cursor after a backup is restored.
		let stamp = Math.max(account.stamp, Date.now());
		const records = winners.map(({ entity, row }) => ({
			accountId,
			id: row.id,
			entity,
			stamp: ++stamp,
			body: JSON.stringify(row),
		}));
		await trx
			.insertInto('records')
			.values(records)
			.onConflict((conflict) =>
				conflict.columns(['accountId', 'id', 'entity']).doUpdateSet((row) => ({
					stamp: row.ref('excluded.stamp'),
					body: row.ref('excluded.body'),
				}))
			)
			.execute();
		await trx.updateTable('accounts').set({ stamp }).where('id', '=', accountId).execute();
	});
}

export async function pull(db: Database, accountId: string, since: number): Promise<PullReply> {
	const found = await db
		.selectFrom('records')
		.select(['entity', 'body', 'stamp'])
		.where('accountId', '=', accountId)
		.where('stamp', '>', since)
		.orderBy('stamp')
		.limit(PULL_PAGE_SIZE + 1)
		.execute();
	const page = found.slice(0, PULL_PAGE_SIZE);
	return {
		changes: page.map(toChange),
		cursor: page.at(-1)?.stamp ?? since,
		more: found.length > page.length,
	};
}
