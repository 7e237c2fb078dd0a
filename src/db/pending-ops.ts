import { and, count, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import { ENTITIES, supersedes, type Entity, type Row } from '@/domain/records';
import type { Op } from '@/domain/sync-contract';

import { findRows, isAmong, type Sql } from './rows';
import { pendingOps } from './schema';
import { rowsOf } from './sync-state';
import type { Writer } from './writer';

/** `pending` counts every change that the server does not have, the `refused` ones included. */
export async function countOps(db: Sql): Promise<{ pending: number; refused: number }> {
	const [counts] = await db
		.select({ pending: count(), refused: count(pendingOps.refusal) })
		.from(pendingOps);
	return counts ?? { pending: 0, refused: 0 };
}

/** The oldest queued rows as they now stand, leaving out those that the server refused. */
export async function readOps(db: Sql, limit: number): Promise<Op[]> {
	const queued = await db
		.select()
		.from(pendingOps)
		.where(isNull(pendingOps.refusal))
		.orderBy(sql`rowid`)
		.limit(limit);
	const ops: Op[] = [];
	for (const entity of ENTITIES) {
		const ids = queued.filter((op) => op.entity === entity).map((op) => op.rowId);
		if (ids.length === 0) continue;
		for (const row of await findRows(db, entity, ids)) ops.push({ entity, row } as Op);
	}
	return ops;
}

const idsOf = (rows: readonly Row[]) => rows.map((row) => row.id);
const opsOn = (entity: Entity, rows: readonly Row[]) =>
	and(eq(pendingOps.entity, entity), isAmong(pendingOps.rowId, idsOf(rows)));

async function stillAsSent(db: Sql, entity: Entity, sent: readonly Row[]): Promise<Row[]> {
	const stored = new Map((await findRows(db, entity, idsOf(sent))).map((row) => [row.id, row]));
	return sent.filter((row) => {
		const now = stored.get(row.id);
		return now && !supersedes(now, row) && !supersedes(row, now);
	});
}

/**
 * Records the server's answer to `sent`: without a `refusal` the ops leave the queue. A row that
 * was edited meanwhile stays queued either way, since the answer was not about that edit.
 */
export async function settleOps(
	{ sql: db }: Writer,
	sent: readonly Op[],
	refusal?: string
): Promise<void> {
	for (const entity of new Set(sent.map((op) => op.entity))) {
		const settled = opsOn(entity, await stillAsSent(db, entity, rowsOf(entity, sent)));
		if (refusal === undefined) await db.delete(pendingOps).where(settled);
		else await db.update(pendingOps).set({ refusal }).where(settled);
	}
}

export async function requeueRefused(writer: Writer): Promise<void> {
	await writer.sql.update(pendingOps).set({ refusal: null }).where(isNotNull(pendingOps.refusal));
}
