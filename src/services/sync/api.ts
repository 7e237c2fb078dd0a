import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import {
	API,
	errorReplySchema,
	pullReplySchema,
	pushReplySchema,
	sessionSchema,
	type CodeRequest,
	type CodeSignIn,
	type ErrorCode,
	type Op,
	type PasswordSignIn,
	type Session,
} from '@/domain/sync-contract';

const TIMEOUT_MS = 10_000;

/** Stands in for axios's error, which carries the token and the request's body. */
export class ApiFailure extends Error {
	constructor(
		/** `offline` is any answer that is not our server's own, or none in time. */
		readonly code: ErrorCode | 'offline',
		readonly retryAfterSeconds = 0
	) {
		super(code);
	}
}

export const failedWith = (error: unknown, code: ApiFailure['code']): boolean =>
	error instanceof ApiFailure && error.code === code;

async function call<Reply>(reply: z.ZodType<Reply>, request: AxiosRequestConfig): Promise<Reply> {
	const { status, data, headers } = await axios
		.request<unknown>({ ...request, timeout: TIMEOUT_MS, validateStatus: null })
		.catch(() => {
			throw new ApiFailure('offline');
		});
	if (status < 300) {
		const read = reply.safeParse(data);
		if (read.success) return read.data;
	}
	// A proxy in front of the server refuses a large body in its own words.
	const code = status === 413 ? 'too_large' : errorReplySchema.safeParse(data).data?.error;
	if (!code || code === 'server_error') throw new ApiFailure('offline');
	throw new ApiFailure(code, Number(headers['retry-after']) || 0);
}

const noContent = z.literal('');

// These three need what the user typed into the sign-in form. Every other call needs a session.

export const requestCode = (baseURL: string, data: CodeRequest) =>
	call(noContent, { baseURL, method: 'POST', url: API.requestCode, data });

export const signInByCode = (baseURL: string, data: CodeSignIn) =>
	call(sessionSchema, { baseURL, method: 'POST', url: API.verifyCode, data });

export const signInByPassword = (baseURL: string, data: PasswordSignIn) =>
	call(sessionSchema, { baseURL, method: 'POST', url: API.password, data });

export function accountApi(baseURL: string, session: Session) {
	const signedIn = { baseURL, headers: { Authorization: `Bearer ${session.token}` } };
	return {
		session,
		push: (ops: readonly Op[]) =>
			call(pushReplySchema, { ...signedIn, method: 'POST', url: API.push, data: { ops } }),
		pull: (since: number) =>
			call(pullReplySchema, { ...signedIn, url: API.pull, params: { since } }),
		/** Never fails: a token that could not be revoked is forgotten anyway, and expires. */
		signOut: () =>
			call(noContent, { ...signedIn, method: 'POST', url: API.signOut }).catch(() => {}),
		deleteAccount: () => call(noContent, { ...signedIn, method: 'DELETE', url: API.account }),
	};
}

export type AccountApi = ReturnType<typeof accountApi>;
