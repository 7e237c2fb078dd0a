import type { Database } from './schema';

/** Only frees space: every read checks the expiry itself. */
export async function sweepExpired(db: Database): Promise<void> {
	for (const table of ['tokens', 'codes', 'rateLimits'] as const) {
		await db.deleteFrom(table).where('expiresAt', '<=', Date.now()).execute();
	}
}
