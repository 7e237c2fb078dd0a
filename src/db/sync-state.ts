import { ENTITIES, type Entity, type Row } from '@/domain/records';
import type { Op, PullReply } from '@/domain/sync-contract';

import type { Sql } from './rows';
import { entitlements, pendingOps, syncState } from './schema';
import type { Writer } from './writer';

export type Account = typeof syncState.$inferSelect;

/** Null for a guest. */
export async function readAccount(db: Sql): Promise<Account | null> {
	const [account] = await db.select().from(syncState);
	return account ?? null;
}

export const rowsOf = <E extends Entity>(entity: E, ops: readonly Op[]): Row<E>[] =>
	ops.filter((op) => op.entity === entity).map((op) => op.row as Row<E>);

/** The changes and the cursor that covers them are committed together. */
export async function acceptPull(writer: Writer, { changes, cursor }: PullReply): Promise<void> {
	for (const entity of ENTITIES) await writer.accept(entity, rowsOf(entity, changes));
	await writer.sql.update(syncState).set({ cursor, lastPulledAt: writer.now.getTime() });
}

/** Keeps the budget and drops what belonged to the account, its subscription included. */
export async function becomeGuest(writer: Writer): Promise<void> {
	for (const table of [syncState, pendingOps, entitlements]) await writer.sql.delete(table);
	writer.changed.add('entitlement');
}
