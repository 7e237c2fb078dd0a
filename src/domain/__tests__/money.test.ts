import { expect, test } from 'bun:test';
import fc from 'fast-check';

import { amountText, dayText, nameText, notesText } from '../form-rules';
import { formatAmount, MAX_AMOUNT, readAmount, toDecimal } from '../money';

const SEED = { seed: 27 };

test.each([
	['1,250.50', 125_050],
	['1250,5', 125_050],
	['1.250,50', 125_050],
	['١٢٥٠٫٥٠', 125_050],
	['١٬٢٥٠٫٥', 125_050],
	['۱۲۵۰،۵', 125_050],
	[' 1 250 . 50 ', 125_050],
	['\u200f1\u202f250,50\u00a0', 125_050],
	['SAR 1,250.50', 125_050],
	['1250.50 ر.س', 125_050],
	['1,250', 125_000],
	['1,25,000', 12_500_000],
	['.5', 50],
	['12.', 1200],
	['0.29', 29],
	['−4.10', -410],
	['-SR 4', -400],
	['-0.00', 0],
	['999,999,999.99', MAX_AMOUNT],
])('%p is %i hundredths', (typed, minor) => {
	expect(readAmount(typed, 'SAR')).toEqual({ minor });
});

test.each([
	['  ', 'empty'],
	['.', 'notNumber'],
	['1e3', 'notNumber'],
	['USD 20', 'notNumber'],
	['1SR2', 'notNumber'],
	['12 ريال 50', 'notNumber'],
	['--5', 'notNumber'],
	['1.250', 'thirdDecimal'],
	['0,125', 'ambiguous'],
	['1,2,3', 'ambiguous'],
	['12 50', 'ambiguous'],
	['1250,500', 'ambiguous'],
	['1000000000', 'tooLarge'],
	['9'.repeat(100), 'tooLarge'],
])('%p is refused as %s', (typed, problem) => {
	expect(readAmount(typed, 'SAR')).toEqual({ problem });
});

test('every amount reads back from how it is shown, in either digit system', () => {
	const inArabic = (text) =>
		text.replace(/[\d.,]/g, (c) => '٠١٢٣٤٥٦٧٨٩٫٬'['0123456789.,'.indexOf(c)]);
	fc.assert(
		fc.property(fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }), (minor) => {
			for (const text of [
				formatAmount(minor),
				toDecimal(minor),
				inArabic(formatAmount(minor)),
			])
				expect(readAmount(text)).toEqual({ minor });
		}),
		SEED
	);
});

test('any typing gives a problem or a whole number of hundredths within the limit', () => {
	const typing = fc.string({ unit: fc.constantFrom(...'0159٣.,٫٬ -'.split('')), maxLength: 14 });
	fc.assert(
		fc.property(typing, (typed) => {
			const { minor, problem } = readAmount(typed, 'SAR');
			return Boolean(problem) || (Number.isInteger(minor) && Math.abs(minor) <= MAX_AMOUNT);
		}),
		{ ...SEED, numRuns: 2000 }
	);
});

test('zero is never shown with a minus', () => {
	expect([formatAmount(-0), toDecimal(-0), formatAmount(-5)]).toEqual(['0', '0.00', '-0.05']);
});

test('form fields tidy what is typed, or name its problem', () => {
	const outcome = (rule, typed) => {
		const { data, error } = rule.safeParse(typed);
		return error ? error.issues[0].message : data;
	};
	expect(outcome(amountText('SAR'), '0')).toBe('notPositive');
	expect(outcome(amountText('SAR', 'zero'), '0')).toBe(0);
	expect(outcome(amountText('SAR', 'zero'), '-1')).toBe('negative');
	expect(outcome(nameText, ' Eating\t\u200e out\n')).toBe('Eating out');
	expect(outcome(nameText, '👨‍👩‍👧 Family')).toBe('👨‍👩‍👧 Family');
	expect(outcome(nameText, ' \u200f')).toBe('nameEmpty');
	expect(outcome(nameText, '\u200d')).toBe('nameEmpty');
	expect(outcome(nameText, 'x'.repeat(60))).toHaveLength(60);
	expect(outcome(nameText, 'x'.repeat(61))).toBe('nameTooLong');
	expect(outcome(notesText, 'one \r\ntwo')).toBe('one\ntwo');
	expect(outcome(notesText, ' \n')).toBeNull();
	expect(outcome(dayText, '2027-02-29')).toBe('badDate');
	expect(outcome(dayText, '0027-02-01')).toBe('badDate');
});
