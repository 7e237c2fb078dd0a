import type { Entity, Row } from '@/domain/records';

import type { Sql } from './rows';

/** Rows that were written. `replaced` is what they overwrote, where the writer looked that up. */
export type Change = {
	[E in Entity]: { entity: E; rows: readonly Row<E>[]; replaced?: readonly Row<E>[] };
}[Entity];
/** Gives the answer as it stands after a change, or undefined to have it read again. */
export type Follow<T> = (answer: T, change: Change) => T | undefined;
type Kept = Map<string, { answer: unknown; follow: Follow<unknown> }>;

const MOST_KEPT = 40;
const keptByDatabase = new WeakMap<Sql, Kept>();

/** For an answer that holds until one of these entities changes. */
export const until =
	(...entities: Entity[]) =>
	<T>(answer: T, { entity }: Change) =>
		entities.includes(entity) ? undefined : answer;

/**
 * Answers from memory for as long as it can `follow` the writes, so that a save rereads only what it
 * must. `key` names everything else that the read depends on. The answer is shared: never alter it.
 */
export async function keptRead<T>(
	db: Sql,
	key: string,
	follow: Follow<NoInfer<T>>,
	read: () => Promise<T>
): Promise<T> {
	const kept: Kept = keptByDatabase.get(db) ?? new Map();
	keptByDatabase.set(db, kept);
	const entry = kept.get(key) ?? { answer: await read(), follow: follow as Follow<unknown> };
	// A map keeps its order, so the first key is the one unused for longest.
	kept.delete(key);
	kept.set(key, entry);
	const [oldest] = kept.keys();
	if (kept.size > MOST_KEPT && oldest) kept.delete(oldest);
	return entry.answer as T;
}

export function followChange(db: Sql, change: Change): void {
	const kept = keptByDatabase.get(db);
	for (const [key, entry] of kept ?? []) {
		entry.answer = entry.follow(entry.answer, change);
		if (entry.answer === undefined) kept?.delete(key);
	}
}

/** For whatever changes rows without the writer. */
export function forgetReads(db: Sql): void {
	keptByDatabase.delete(db);
}
