import { type Context, Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import type { z } from 'zod';

import {
	API,
	codeRequestSchema,
	codeSignInSchema,
	MAX_BODY_BYTES,
	MAX_PUSH_OPS,
	passwordSignInSchema,
	pullQuerySchema,
	type PushReply,
	pushSchema,
	screenOps,
} from '../../src/domain/sync-contract';
import { ApiError } from '../api-error';
import { deleteAccount, signInByCode, signInByPassword } from '../auth/accounts';
import { issueCode } from '../auth/codes';
import { countAttempt, RATE_LIMITS, type RateLimits } from '../auth/rate-limits';
import { authenticate, revokeToken } from '../auth/tokens';
import type { Database } from '../db/schema';
import type { SendCode } from '../mail';
import { pull, push } from '../sync';
import { clientAddress } from './client-address';

export interface ApiOptions {
	db: Database;
	sendCode: SendCode;
	trustedProxies?: number;
	rateLimits?: RateLimits;
}

const MAX_SIGN_IN_BYTES = 4096;

const upTo = (maxSize: number) =>
	bodyLimit({
		maxSize,
		onError() {
			throw new ApiError('too_large');
		},
	});

function checked<Value>(schema: z.ZodType<Value>, input: unknown): Value {
	const result = schema.safeParse(input);
	if (!result.success) throw new ApiError('bad_request');
	return result.data;
}

/** Insisting on the JSON type keeps other sites' pages from posting here. */
async function bodyOf<Value>(c: Context, schema: z.ZodType<Value>): Promise<Value> {
	const isJson = /^application\/json\s*(;|$)/i.test(c.req.header('Content-Type') ?? '');
	return checked(schema, isJson ? await c.req.json().catch(() => null) : null);
}

export function apiRoutes({
	db,
	sendCode,
	trustedProxies = 0,
	rateLimits = RATE_LIMITS,
}: ApiOptions) {
	const signedIn = createMiddleware<{ Variables: { token: string; accountId: string } }>(
		async (c, next) => {
			const token = /^Bearer (\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '';
			c.set('accountId', await authenticate(db, token));
			c.set('token', token);
			await next();
		}
	);

	async function attempt<Body extends { email: string }>(
		c: Context,
		action: keyof RateLimits,
		schema: z.ZodType<Body>
	): Promise<Body> {
		const body = await bodyOf(c, schema);
		const address = clientAddress(c, trustedProxies);
		await countAttempt(db, rateLimits, action, { address, email: body.email });
		return body;
	}

	return new Hono()
		.get(API.health, async (c) => {
			await db.selectFrom('accounts').select('id').limit(1).execute();
			return c.json({ status: 'ok' });
		})
		.post(API.password, upTo(MAX_SIGN_IN_BYTES), async (c) =>
			c.json(await signInByPassword(db, await attempt(c, 'password', passwordSignInSchema)))
		)
		.post(API.requestCode, upTo(MAX_SIGN_IN_BYTES), async (c) => {
			const request = await attempt(c, 'requestCode', codeRequestSchema);
			await sendCode(request, await issueCode(db, request.email));
			return c.body(null, 204);
		})
		.post(API.verifyCode, upTo(MAX_SIGN_IN_BYTES), async (c) =>
			c.json(await signInByCode(db, await attempt(c, 'verifyCode', codeSignInSchema)))
		)
		.post(API.signOut, signedIn, async (c) => {
			await revokeToken(db, c.var.token);
			return c.body(null, 204);
		})
		.post(API.push, signedIn, upTo(MAX_BODY_BYTES), async (c) => {
			const { ops } = await bodyOf(c, pushSchema);
			if (ops.length > MAX_PUSH_OPS) throw new ApiError('too_large');
			const { valid, refused } = screenOps(ops);
			await push(db, c.var.accountId, valid);
			return c.json({ refused } satisfies PushReply);
		})
		.get(API.pull, signedIn, async (c) => {
			const { since } = checked(pullQuerySchema, c.req.query());
			return c.json(await pull(db, c.var.accountId, since));
		})
		.delete(API.account, signedIn, async (c) => {
			await deleteAccount(db, c.var.accountId);
			return c.body(null, 204);
		});
}
