import type { ErrorCode } from '../src/domain/sync-contract';

/** A refusal that the caller is told of, as opposed to a fault. */
export class ApiError extends Error {
	constructor(
		readonly code: ErrorCode,
		readonly headers: Record<string, string> = {}
	) {
		super(code);
	}
}
