import { DrizzleQueryError } from 'drizzle-orm';

type Cause = 'newer' | 'damaged' | 'full' | 'failed';

/** It names only the kind of failure, so it is safe wherever it ends up, a log included. */
export class StorageError extends Error {
	override readonly name = 'StorageError';

	constructor(readonly kind: Cause) {
		super(`The database could not be used: ${kind}.`);
	}
}

/** By SQLite's wording, the one thing that its drivers on iOS, Android and web all pass on. */
export function toStorageError(failure: unknown): StorageError {
	if (failure instanceof StorageError) return failure;
	const text = String(failure);
	if (/malformed|not a database/.test(text)) return new StorageError('damaged');
	return new StorageError(/disk is full|QuotaExceeded/.test(text) ? 'full' : 'failed');
}

/** Drizzle's errors list the query's values, and `JSON.parse` quotes the stored text that it met. */
export function withoutValues(error: unknown): unknown {
	if (error instanceof DrizzleQueryError) return toStorageError(error.cause);
	return error instanceof SyntaxError ? new StorageError('damaged') : error;
}
