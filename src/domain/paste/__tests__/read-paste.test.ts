import { describe, expect, test } from 'bun:test';
import fc from 'fast-check';

import { toDecimal } from '../../money';
import { PASTE_LIMITS, readPaste } from '../read-paste';
import { CUES } from '../vocabulary/cues';
import { LABELS } from '../vocabulary/labels';
import { CONTEXT, read, readAll } from './read';

const SEEDED = { seed: 20270106, numRuns: 300 };
const marked = ({ text, marks }) =>
	Object.fromEntries(
		Object.entries(marks).map(([field, { start, end }]) => [field, text.slice(start, end)])
	);
const fields = (reading) => ({ ...reading, text: '', marks: {} });

test('reads a purchase, and says where each field stands', () => {
	const reading = read('Purchase SAR 125.50 at Fresh Mart 03/05', { now: '2026-05-04T10:00:00' });
	expect(reading).toMatchObject({
		kind: 'spend',
		amount: '125.50',
		currency: 'SAR',
		merchant: 'Fresh Mart',
		date: '2026-05-03',
		otherDate: '2026-03-05',
		unsure: [],
	});
	expect(marked(reading)).toEqual({
		amount: 'SAR 125.50',
		merchant: 'Fresh Mart',
		date: '03/05',
	});
});

test("a later message's marks point into its own text, with digits as written", () => {
	const [, second] = readAll(
		'SAR 5 at Cedar\r\n\r\nشراء\r\nمبلغ: \u202a٤٥\u202c ر.س\r\nلدى: سدرة\r\n\u061c٥/١/٢٧'
	);
	expect(second.text).toBe('شراء\nمبلغ: ٤٥ ر.س\nلدى: سدرة\n٥/١/٢٧');
	expect(marked(second)).toEqual({ amount: '٤٥ ر.س', merchant: 'سدرة', date: '٥/١/٢٧' });
});

test('confidence falls with what is missing, guessed or doubtful', () => {
	const confidences = [
		'Purchase SAR 50 at Cedar 05/01/27',
		'Purchase SAR 50 at Cedar',
		'Purchase SAR 50',
		'Purchase SAR 50 at Cedar 01/04',
		'Purchase SAR 1.250 at Cedar',
		'good morning',
	].map((text) => read(text).confidence);
	expect(confidences).toEqual([0.98, 0.93, 0.84, 0.74, 0.47, 0.18]);
});

describe('limits', () => {
	const burst = (count) => 'Purchase SAR 5 at Cedar\n'.repeat(count);

	test('blank text has no readings', () => expect(readAll(' \n\u200f\t')).toEqual([]));

	test('characters', () => {
		expect(readAll('a'.repeat(PASTE_LIMITS.characters))).toHaveLength(1);
		expect(readPaste('a'.repeat(PASTE_LIMITS.characters + 1), CONTEXT)).toEqual({
			refused: 'characters',
		});
	});

	test('messages', () => {
		expect(readAll(burst(PASTE_LIMITS.messages))).toHaveLength(PASTE_LIMITS.messages);
		expect(readPaste(burst(PASTE_LIMITS.messages + 1), CONTEXT)).toEqual({
			refused: 'messages',
		});
	});
});

describe('properties', () => {
	const LAYOUTS = [
		[
			'spend',
			'شراء إنترنت',
			'مبلغ: # SAR',
			'لدى: @',
			'بطاقة: **4410',
			'الرصيد: 9,120.10 SAR',
			'رسوم: 1.15 SAR',
			'في: 27/1/5 19:42',
		],
		[
			'spend',
			'Purchase',
			'Amount SR #',
			'At @',
			'Card 4410',
			'Avl Bal SR 77',
			'On 05-Jan-2027 7:42 PM',
		],
		['spend', 'شراء', '# ر.س', '@', '*4410', '2027-01-05 19:42'],
		[
			'refund',
			'استرداد',
			'بـ# ريال',
			'من @',
			'من: ***7731',
			'رصيد 300 ريال',
			'05/01/2027 19:42',
		],
		['income', 'Incoming transfer', 'Amount: #SAR', 'From: @', 'To: 7731', 'At: 5/1/27 19:42'],
		[
			'otp',
			'Online purchase',
			'OTP: 445566',
			'Amount: SAR #',
			'Merchant: @',
			'Date: 2027/01/05 19:42',
		],
	];
	const message = fc
		.record({
			layout: fc.constantFrom(...LAYOUTS),
			amount: fc.integer({ min: 1, max: 9_999_999 }).map(toDecimal),
			merchant: fc.constantFrom('Cedar Books', 'DUNE 12', 'مكتبة السدرة', 'PAY*cloudnote.io'),
		})
		.chain(({ layout: [kind, heading, ...lines], amount, merchant }) =>
			fc.shuffledSubarray(lines, { minLength: lines.length }).map((shuffled) => ({
				text: [heading, ...shuffled].join('\n').replace('#', amount).replace('@', merchant),
				expected: {
					kind,
					amount,
					merchant,
					currency: 'SAR',
					date: '2027-01-05',
					time: '19:42',
					unsure: [],
				},
			}))
		);
	const unchangedBy = (choice, change) =>
		fc.assert(
			fc.property(message, choice, ({ text }, chosen) => {
				expect(fields(read(change(text, chosen)))).toEqual(fields(read(text)));
			}),
			SEEDED
		);

	test('the order of the fields changes nothing', () => {
		fc.assert(
			fc.property(message, ({ text, expected }) => {
				expect(read(text)).toMatchObject(expected);
			}),
			SEEDED
		);
	});

	test('the digit system changes nothing', () => {
		unchangedBy(fc.constantFrom(0x660, 0x6f0, 0x966, 0xff10), (text, zero) =>
			text
				.replace(/(?<=\d)[.,](?=\d)/g, (mark) =>
					zero > 0x6ff ? mark : mark === '.' ? '٫' : '٬'
				)
				.replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit)))
		);
	});

	test('line ends change nothing', () => {
		unchangedBy(fc.constantFrom('\r\n', '\r', '\u2028', ' \n\t', '\n\n'), (text, end) =>
			text.replaceAll('\n', end)
		);
	});

	test('invisible marks change nothing, wherever they fall', () => {
		const mark = fc.constantFrom(
			...'\u200e\u200f\u061c\u202a\u202c\u2066\u2069\u200b\u200d\ufeff'.split('')
		);
		unchangedBy(fc.array(fc.tuple(fc.nat(120), mark)), (text, marks) =>
			marks.reduce(
				(result, [at, added]) => result.slice(0, at) + added + result.slice(at),
				text
			)
		);
	});

	test('no text throws, and every reading is well formed', () => {
		const words = Object.values({ ...LABELS, ...CUES }).flatMap((list) => list.split(/,\s+/));
		const piece = fc.oneof(
			fc.constantFrom(...words),
			fc.constantFrom(
				'SAR',
				'$',
				'50',
				'1,250.5',
				'*4410',
				'5/1/27',
				'9:15',
				'Jan',
				'Cedar',
				'at',
				'لدى'
			),
			fc.constantFrom(' ', ' ', ' ', '\n', '\n\n', ':', '.', ',', '(', '-'),
			fc.string({ unit: 'binary', maxLength: 3 })
		);
		const text = fc.tuple(
			fc.array(piece, { maxLength: 60, size: 'max' }),
			fc.constantFrom('', ' ')
		);
		fc.assert(
			fc.property(text, ([pieces, joint]) => {
				for (const reading of readAll(pieces.join(joint))) {
					expect(reading.text).not.toBe('');
					expect(reading.amount ?? '0.00').toMatch(/^\d+\.\d{2,}$/);
					expect(reading.merchant ?? 'none').toMatch(/^.{1,60}$/);
					expect(reading.confidence).toBeWithin(0, reading.unsure.length > 0 ? 0.8 : 1);
					for (const { start, end } of Object.values(reading.marks)) {
						expect(start).toBeWithin(0, end);
						expect(end).toBeLessThanOrEqual(reading.text.length);
					}
				}
			}),
			{ ...SEEDED, numRuns: 2000 }
		);
	});
});
