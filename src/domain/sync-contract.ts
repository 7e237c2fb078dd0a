import { z } from 'zod';

import { ENTITIES, type Entity, RECORDS, type Row } from './records';
import { tidyLine, toLatinDigits } from './text';

export const MAX_PUSH_OPS = 500;
/** Large enough for `MAX_PUSH_OPS` of the largest valid op, so a device need only count ops. */
export const MAX_BODY_BYTES = 3 * 1024 * 1024;
export const PULL_PAGE_SIZE = 2000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;

export const API = {
	password: '/auth/password',
	requestCode: '/auth/code/request',
	verifyCode: '/auth/code/verify',
	signOut: '/auth/sign-out',
	push: '/sync/push',
	pull: '/sync/pull',
	account: '/account',
	health: '/health',
} as const;

export const ERROR_STATUS = {
	bad_request: 400,
	wrong_credentials: 401,
	/** Wrong, used, expired or guessed at too often. */
	wrong_code: 401,
	/** The token is missing, expired or revoked. */
	unauthorized: 401,
	not_found: 404,
	too_large: 413,
	/** Comes with Retry-After, in seconds. */
	rate_limited: 429,
	server_error: 500,
	mail_failed: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.strictObject({
	error: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]]),
});

/** Drops the spaces and direction marks that keyboards and copying add, and reads any digits. */
const asTyped = (typed: string): string => toLatinDigits(tidyLine(typed)).replaceAll(' ', '');

export const emailSchema = z
	.string()
	.max(MAX_EMAIL_LENGTH, { abort: true })
	.overwrite((typed) => asTyped(typed).toLowerCase())
	.pipe(z.email());

export const codeSchema = z
	.string()
	.max(CODE_LENGTH * 10, { abort: true })
	.overwrite(asTyped)
	.regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

/** At sign-in a short password is simply a wrong one. */
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const passwordSignInSchema = z.strictObject({
	email: emailSchema,
	password: passwordSchema,
});
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;

export const codeRequestSchema = z.strictObject({
	email: emailSchema,
	/** The language of the email; English if absent. */
	language: z.enum(['en', 'ar']).optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeSignInSchema = z.strictObject({
	email: emailSchema,
	code: codeSchema,
	/** Sets or resets the password, and signs every other device out. */
	newPassword: newPasswordSchema.optional(),
});
export type CodeSignIn = z.infer<typeof codeSignInSchema>;

export const sessionSchema = z.strictObject({
	token: z.string().min(1),
	accountId: z.string().min(1),
	email: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;

/** One whole row. A deletion is the row with `deleted` set. */
export type Op = { [E in Entity]: { entity: E; row: Row<E> } }[Entity];

const opOf = (entity: Entity) =>
	z.strictObject({ entity: z.literal(entity), row: RECORDS[entity] });
const [firstEntity, ...otherEntities] = ENTITIES;
const opSchema = z.discriminatedUnion('entity', [
	opOf(firstEntity),
	...otherEntities.map(opOf),
]) as z.ZodType<Op>;

/** The ops are checked one by one, by `screenOps`, so that a bad one cannot hold up the rest. */
export const pushSchema = z.strictObject({ ops: z.array(z.unknown()) });

const refusalSchema = z.strictObject({
	index: z.int().min(0),
	reason: z.enum(['unknown_entity', 'unknown_field', 'invalid_value']),
	/** The field with the invalid value. An unknown field's name is the sender's text: not given. */
	field: z.string().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

/**
 * Every op that is not listed is settled and can leave the queue. If it lost to the stored row,
 * the next pull delivers that row again, wherever the device's cursor stands.
 */
export const pushReplySchema = z.strictObject({ refused: z.array(refusalSchema) });
export type PushReply = z.infer<typeof pushReplySchema>;

/** A stamp that the server issued, or 0 for everything. */
const cursorSchema = z.int().min(0);

export const pullQuerySchema = z.strictObject({
	since: z.string().regex(/^\d+$/).transform(Number).pipe(cursorSchema).default(0),
});

export const pullReplySchema = z.strictObject({
	changes: z.array(opSchema),
	cursor: cursorSchema,
	more: z.boolean(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

function causeOf(issues: readonly z.core.$ZodIssue[]): Omit<Refusal, 'index'> {
	if (issues.some(({ code }) => code === 'unrecognized_keys')) return { reason: 'unknown_field' };
	const [part, field] = issues[0]?.path ?? [];
	if (part !== 'row') return { reason: 'unknown_entity' };
	return { reason: 'invalid_value', ...(typeof field === 'string' && { field }) };
}

export function screenOps(ops: readonly unknown[]): { valid: Op[]; refused: Refusal[] } {
	const valid: Op[] = [];
	const refused: Refusal[] = [];
	ops.forEach((op, index) => {
		const checked = opSchema.safeParse(op);
		if (checked.success) valid.push(checked.data);
		else refused.push({ index, ...causeOf(checked.error.issues) });
	});
	return { valid, refused };
}
