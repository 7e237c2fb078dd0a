import { randomBytes } from 'node:crypto';

import type { Session } from '../../src/domain/sync-contract';
import { ApiError } from '../api-error';
import type { Database } from '../db/schema';
import { digest } from './hashing';

const DAY = 86_400_000;
const LIFETIME = 90 * DAY;

export async function issueToken(
	db: Database,
	{ id: accountId, email }: { id: string; email: string }
): Promise<Session> {
	const token = randomBytes(32).toString('base64url');
	await db
		.insertInto('tokens')
		.values({ hash: digest(token), accountId, expiresAt: Date.now() + LIFETIME })
		.execute();
	return { token, accountId, email };
}

/** The token's account. Use renews a token, at the cost of one write a day. */
export async function authenticate(db: Database, token: string): Promise<string> {
	const hash = digest(token);
	const now = Date.now();
	const { accountId, expiresAt } = await db
		.selectFrom('tokens')
		.select(['accountId', 'expiresAt'])
		.where('hash', '=', hash)
		.where('expiresAt', '>', now)
		.executeTakeFirstOrThrow(() => new ApiError('unauthorized'));
	const renewed = now + LIFETIME;
	if (renewed - expiresAt > DAY) {
		await db.updateTable('tokens').set('expiresAt', renewed).where('hash', '=', hash).execute();
	}
	return accountId;
}

export async function revokeToken(db: Database, token: string): Promise<void> {
	await db.deleteFrom('tokens').where('hash', '=', digest(token)).execute();
}
