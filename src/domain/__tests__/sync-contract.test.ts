import { describe, expect, test } from 'bun:test';

import { NAME_LIMIT, NOTES_LIMIT } from '../records';
import {
	codeSchema,
	codeSignInSchema,
	emailSchema,
	MAX_BODY_BYTES,
	MAX_PUSH_OPS,
	pullQuerySchema,
	pullReplySchema,
	screenOps,
} from '../sync-contract';

const row = {
	id: 'g1',
	updatedAt: 1,
	deleted: false,
	goalId: 'goal',
	amount: 500,
	date: '2026-03-05',
};
const op = { entity: 'contribution', row };

describe('sign-in fields', () => {
	test.each(['sara7@example.com', ' Sara7@Example.COM\n', '\u200fsara٧@example. com\u00a0'])(
		'%j is one address',
		(typed) => expect(emailSchema.parse(typed)).toBe('sara7@example.com')
	);

	test.each([
		'',
		'sara',
		'sara@example',
		'a@example.com, b@example.com',
		'a@example.com\r\nBcc: b@example.com',
		`${'a'.repeat(250)}@example.com`,
	])('%j is not an address', (typed) => expect(emailSchema.safeParse(typed).success).toBe(false));

	test.each(['012345', ' 012 345 ', '٠١٢٣٤٥', '\u200e012345'])('%j is one code', (typed) =>
		expect(codeSchema.parse(typed)).toBe('012345')
	);

	test.each(['', '12345', '1234567', '12345a'])('%j is not a code', (typed) =>
		expect(codeSchema.safeParse(typed).success).toBe(false)
	);

	test('a new password is optional, has a least length, and keeps its spaces', () => {
		const read = (newPassword) =>
			codeSignInSchema.safeParse({ email: 'a@example.com', code: '123456', newPassword });
		expect(read(undefined).success).toBe(true);
		expect(read('7 chars').success).toBe(false);
		expect(read(' 8 chars').data.newPassword).toBe(' 8 chars');
	});
});

describe('ops', () => {
	test('each bad op is refused by index, without its text, and the rest pass', () => {
		expect(
			screenOps([
				op,
				{ ...op, row: { ...row, rawText: 'private' } },
				{ ...op, private: true },
				{ ...op, row: { ...row, amount: 'private' } },
				{ entity: 'private', row },
				{ entity: 'constructor', row },
				{ entity: 'contribution' },
				null,
				op,
			])
		).toEqual({
			valid: [op, op],
			refused: [
				{ index: 1, reason: 'unknown_field' },
				{ index: 2, reason: 'unknown_field' },
				{ index: 3, reason: 'invalid_value', field: 'amount' },
				{ index: 4, reason: 'unknown_entity' },
				{ index: 5, reason: 'unknown_entity' },
				{ index: 6, reason: 'invalid_value' },
				{ index: 7, reason: 'unknown_entity' },
			],
		});
	});

	test('a full batch of the largest op fits in a request', () => {
		const escaped = (length) => '\u0001'.repeat(length);
		const largest = {
			entity: 'expense',
			row: {
				id: escaped(200),
				updatedAt: 8.64e15,
				deleted: false,
				name: escaped(NAME_LIMIT),
				type: 'recurring',
				recurring: false,
				notes: escaped(NOTES_LIMIT),
				archived: false,
				icon: escaped(40),
			},
		};
		const ops = Array(MAX_PUSH_OPS).fill(largest);
		expect(screenOps(ops).refused).toEqual([]);
		expect(Buffer.byteLength(JSON.stringify({ ops }))).toBeLessThan(MAX_BODY_BYTES);
	});

	test('a pulled row is checked against its own entity', () => {
		const reply = (change) => ({ changes: [change], cursor: 1, more: false });
		expect(pullReplySchema.safeParse(reply(op)).success).toBe(true);
		expect(pullReplySchema.safeParse(reply({ entity: 'goal', row })).success).toBe(false);
	});
});

test('a cursor is a whole number, and 0 when absent', () => {
	expect(pullQuerySchema.parse({})).toEqual({ since: 0 });
	expect(pullQuerySchema.parse({ since: '42' })).toEqual({ since: 42 });
	for (const since of ['', '-1', '1.5', '1e3', '2026-03-05', '9'.repeat(20)]) {
		expect(pullQuerySchema.safeParse({ since }).success).toBe(false);
	}
});
