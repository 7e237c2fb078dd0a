import { sql } from 'kysely';

import { ApiError } from '../api-error';
import type { Database } from '../db/schema';
import { digest } from './hashing';

interface Limit {
	per: 'address' | 'email';
	hits: number;
	minutes: number;
}
export type RateLimits = Record<'password' | 'requestCode' | 'verifyCode', readonly Limit[]>;

/** An address gets more than an email does because mobile carriers put many people behind one. */
export const RATE_LIMITS: RateLimits = {
	password: [
		{ per: 'address', hits: 100, minutes: 15 },
		{ per: 'email', hits: 10, minutes: 15 },
	],
	requestCode: [
		{ per: 'address', hits: 30, minutes: 15 },
		{ per: 'email', hits: 5, minutes: 15 },
		{ per: 'email', hits: 15, minutes: 24 * 60 },
	],
	// Guesses at one email are bounded by the codes it can be sent and the guesses each allows.
	verifyCode: [{ per: 'address', hits: 100, minutes: 15 }],
};

/** Counts one attempt, in order: one that a limit refuses does not use up the limits after it. */
export async function countAttempt(
	db: Database,
	limits: RateLimits,
	action: keyof RateLimits,
	caller: Record<Limit['per'], string>
): Promise<void> {
	const now = Date.now();
	const lapsed = sql`rate_limits.expires_at <= ${now}`;
	for (const { per, hits, minutes } of limits[action]) {
		const key = digest([action, per, minutes, caller[per]].join(' '));
		const window = await db
			.insertInto('rateLimits')
			.values({ key, hits: 1, expiresAt: now + minutes * 60_000 })
			.onConflict((conflict) =>
				conflict.column('key').doUpdateSet({
					hits: sql`case when ${lapsed} then 1 else rate_limits.hits + 1 end`,
					expiresAt: sql`case when ${lapsed} then excluded.expires_at else rate_limits.expires_at end`,
				})
			)
			.returning(['hits', 'expiresAt'])
			.executeTakeFirstOrThrow();
		if (window.hits > hits) {
			const seconds = Math.ceil((window.expiresAt - now) / 1000);
			throw new ApiError('rate_limited', { 'Retry-After': String(seconds) });
		}
	}
}
