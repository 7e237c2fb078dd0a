import { expect, test } from 'bun:test';
import fc from 'fast-check';

import { horizonText, rateText } from '../goal-rules';
import { estimate, formatRate, goalProgress } from '../goals';
import { formatAmount, MAX_AMOUNT } from '../money';

const goal = {
	monthlyTarget: 50_000,
	horizonMonths: 60,
	scenarios: [400, 600, 1000],
	status: 'active',
};

test('500 a month at 6% over 60 months needs 100,000, saved at 1,433.28', () => {
	expect(estimate(50_000, 600, 60)).toEqual({ capital: 10_000_000, monthlySaving: 143_328 });
});

test('a rate of 0 is not reachable, whatever is contributed', () => {
	expect(estimate(50_000, 0, 60)).toBeNull();
	expect(goalProgress({ ...goal, scenarios: [400, 0, 1000] }, MAX_AMOUNT)).toMatchObject({
		capital: null,
		percent: 0,
		status: 'active',
	});
});

test('the saving is within half a hundredth of the exact fraction', () => {
	const terms = [
		fc.integer({ min: 1, max: 1e9 }),
		fc.integer({ min: 1, max: 10_000 }),
		fc.integer({ min: 1, max: 600 }),
	];
	fc.assert(
		fc.property(...terms, (target, rate, months) => {
			const base = 120_000n ** BigInt(months);
			const growth = BigInt(120_000 + rate) ** BigInt(months) - base;
			const error =
				BigInt(estimate(target, rate, months).monthlySaving) * growth -
				BigInt(target) * base;
			expect((error < 0n ? -error : error) * 2n <= growth).toBe(true);
		}),
		{ seed: 7, numRuns: 300 }
	);
});

test('the largest capital is still written in full', () => {
	expect(formatAmount(estimate(MAX_AMOUNT, 1, 1).capital)).toBe('119,999,999,998,800');
});

test.each([
	[0, 0, 'active'],
	[2_900_000, 29, 'active'],
	[9_999_999, 99, 'active'],
	[10_000_000, 100, 'achieved'],
	[25_000_000, 100, 'achieved'],
])('contributions of %d are %d percent and %s', (contributed, percent, status) => {
	expect(goalProgress(goal, contributed)).toMatchObject({ percent, status });
});

test.each([
	['6', 600],
	['6.25%', 625],
	['٦٫٥ ٪', 650],
	['6,5', 650],
	['\u200f۷', 700],
	['0', 0],
	['100', 10_000],
])('the rate %s is read', (typed, rate) => {
	expect(rateText('bad').parse(typed)).toBe(rate);
	expect(rateText('bad').parse(formatRate(rate))).toBe(rate);
});

test.each(['', '-1', '100.01', '6.125', 'six', '1e1', '6%%'])(
	'the rate "%s" is refused',
	(typed) => {
		expect(rateText('bad').safeParse(typed).error.issues[0].message).toBe('bad');
	}
);

test('a horizon is a whole number of months from 1 to 600, in any digits', () => {
	expect(['1', ' ٦٠ ', '600'].map((typed) => horizonText('bad').parse(typed))).toEqual([
		1, 60, 600,
	]);
	for (const typed of ['', '0', '601', '1.5', '-3', '1e2', '9'.repeat(400)])
		expect(horizonText('bad').safeParse(typed).error.issues[0].message).toBe('bad');
});
