import { createHash } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

/** For values too random to guess, and for look-up keys. */
export const digest = (value: string): string =>
	createHash('sha256').update(value).digest('base64url');

/** Keyboards differ in how they compose the same letters. */
const composed = (secret: string): string => secret.normalize('NFKC');

/** For passwords and codes. The library's default is argon2id with 19 MiB and two passes. */
export const hashSecret = (secret: string): Promise<string> => hash(composed(secret));

/** Does the same work with no hash to compare, so that the time taken reveals no account. */
export async function matchesSecret(stored: string | null | undefined, secret: string) {
	if (stored) return verify(stored, composed(secret));
	await hashSecret(secret);
	return false;
}
