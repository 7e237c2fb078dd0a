import { randomUUID } from 'node:crypto';

import type { CodeSignIn, PasswordSignIn, Session } from '../../src/domain/sync-contract';
import { ApiError } from '../api-error';
import type { Database } from '../db/schema';
import { redeemCode } from './codes';
import { hashSecret, matchesSecret } from './hashing';
import { issueToken } from './tokens';

export async function signInByPassword(
	db: Database,
	{ email, password }: PasswordSignIn
): Promise<Session> {
	const known = await db
		.selectFrom('accounts')
		.select('passwordHash')
		.where('email', '=', email)
		.executeTakeFirst();
	const matches = await matchesSecret(known?.passwordHash, password);
	if (!known || !matches) throw new ApiError('wrong_credentials');

	return db.transaction().execute(async (trx) => {
		// Locks the account: a reset made while the password was being checked must still win.
		const account = await trx
			.updateTable('accounts')
			.set({ email })
			.where('email', '=', email)
			.where('passwordHash', '=', known.passwordHash)
			.returning(['id', 'email'])
			.executeTakeFirstOrThrow(() => new ApiError('wrong_credentials'));
		return issueToken(trx, account);
	});
}

/** The first verified code creates the account. */
export async function signInByCode(
	db: Database,
	{ email, code, newPassword }: CodeSignIn
): Promise<Session> {
	await redeemCode(db, email, code);
	const password = newPassword ? { passwordHash: await hashSecret(newPassword) } : undefined;

	return db.transaction().execute(async (trx) => {
		const account = await trx
			.insertInto('accounts')
			.values({ id: randomUUID(), email, stamp: 0, createdAt: Date.now(), ...password })
			.onConflict((conflict) => conflict.column('email').doUpdateSet({ email, ...password }))
			.returning(['id', 'email'])
			.executeTakeFirstOrThrow();
		if (password) await trx.deleteFrom('tokens').where('accountId', '=', account.id).execute();
		return issueToken(trx, account);
	});
}

/** Records and tokens go with the account, by their foreign keys. */
export async function deleteAccount(db: Database, accountId: string): Promise<void> {
	await db.transaction().execute(async (trx) => {
		const { email } = await trx
			.deleteFrom('accounts')
			.where('id', '=', accountId)
			.returning('email')
			.executeTakeFirstOrThrow(() => new ApiError('unauthorized'));
		await trx.deleteFrom('codes').where('email', '=', email).execute();
	});
}
