import { randomInt } from 'node:crypto';

import { CODE_LENGTH, CODE_MINUTES } from '../../src/domain/sync-contract';
import { ApiError } from '../api-error';
import type { Database } from '../db/schema';
import { hashSecret, matchesSecret } from './hashing';

const MAX_GUESSES = 5;

/** An address has one code at a time: a new one replaces the last. */
export async function issueCode(db: Database, email: string): Promise<string> {
	const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
	const fresh = {
		hash: await hashSecret(code),
		guesses: 0,
		expiresAt: Date.now() + CODE_MINUTES * 60_000,
	};
	await db
		.insertInto('codes')
		.values({ email, ...fresh })
		.onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
		.execute();
	return code;
}

/** Spends the code. Each step is one statement, so parallel requests gain no guess or second use. */
export async function redeemCode(db: Database, email: string, code: string): Promise<void> {
	const pending = await db
		.updateTable('codes')
		.set((row) => ({ guesses: row('guesses', '+', 1) }))
		.where('email', '=', email)
		.where('guesses', '<', MAX_GUESSES)
		.where('expiresAt', '>', Date.now())
		.returning('hash')
		.executeTakeFirst();
	const matches = await matchesSecret(pending?.hash, code);
	if (!pending || !matches) throw new ApiError('wrong_code');
	await db
		.deleteFrom('codes')
		.where('email', '=', email)
		.where('hash', '=', pending.hash)
		.returning('email')
		.executeTakeFirstOrThrow(() => new ApiError('wrong_code'));
}
