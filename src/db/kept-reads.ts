import type { Entity } from '@/domain/records';

import type { Sql } from './rows';

/** What a read depends on: a table, or the transactions of one month. */
type Source = Entity | `transaction ${string}`;
type Kept = Map<string, { sources: readonly Source[]; answer: unknown }>;

const MOST_KEPT = 40;
const keptByDatabase = new WeakMap<Sql, Kept>();

/**
 * Answers from memory until a write touches one of `sources`, so that a save rereads only what it
 * changed. `key` names everything else that the read depends on. The answer is shared: never alter it.
 */
export async function keptRead<T>(
	db: Sql,
	key: string,
	sources: readonly Source[],
	read: () => Promise<T>
): Promise<T> {
	const kept: Kept = keptByDatabase.get(db) ?? new Map();
	keptByDatabase.set(db, kept);
	const entry = kept.get(key) ?? { sources, answer: await read() };
	// A map keeps its order, so the first key is the one unused for longest.
	kept.delete(key);
	kept.set(key, entry);
	const [oldest] = kept.keys();
	if (kept.size > MOST_KEPT && oldest) kept.delete(oldest);
	return entry.answer as T;
}

/** Whatever changes rows calls this, with what it changed or with nothing for everything. */
export function forgetReads(db: Sql, changed?: readonly Source[]): void {
	const kept = keptByDatabase.get(db);
	for (const [key, { sources }] of kept ?? [])
		if (!changed || sources.some((source) => changed.includes(source))) kept?.delete(key);
}
