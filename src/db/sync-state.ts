import type { Sql } from './rows';
import { syncState } from './schema';

export type Account = typeof syncState.$inferSelect;

/** Null for a guest. */
export async function readAccount(db: Sql): Promise<Account | null> {
	const [account] = await db.select().from(syncState);
	return account ?? null;
}
