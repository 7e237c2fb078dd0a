import { expect, test } from 'bun:test';

import { budgetState, isAheadOfPace } from '../budget';
import { daysIn, daysToPayday, monthsUpTo } from '../calendar';
import { MAX_AMOUNT } from '../money';
import { EXPENSE_TYPES } from '../records';
import { recursByDefault } from '../recurring';

test.each([
	[79_999, 100_000, 80, 'ok'],
	[80_000, 100_000, 80, 'approaching'],
	[100_000, 100_000, 80, 'approaching'],
	[100_001, 100_000, 80, 'exceeded'],
	[100_000, 100_000, 100, 'approaching'],
	[57, 100, 57, 'approaching'],
	[0, 0, 80, 'ok'],
	[1, 0, 80, 'exceeded'],
	[-1, 0, 80, 'ok'],
	[-500, 100, 80, 'ok'],
	[MAX_AMOUNT - 1, MAX_AMOUNT, 100, 'ok'],
])('%i of %i at %i percent is %s', (actual, planned, threshold, state) => {
	expect(budgetState(actual, planned, threshold)).toBe(state);
});

test.each([
	['2027-02', 28],
	['2028-02', 29],
	['2027-04', 30],
	['2027-12', 31],
])('pace in %s, of %i days, is passed one hundredth beyond the line', (month, days) => {
	expect(daysIn(month)).toBe(days);
	for (let day = 1; day <= days; day++) {
		const line = day * 1000 + days * 100;
		expect(isAheadOfPace(line, days * 1000, day, days)).toBe(false);
		expect(isAheadOfPace(line + 1, days * 1000, day, days)).toBe(true);
	}
});

test.each([
	['2027-01-27', 27, 0],
	['2027-01-26', 27, 1],
	['2027-01-31', 28, 28],
	['2028-02-28', 1, 2],
	['2026-12-28', 27, 30],
])('from %s, payday %i is %i days off', (today, salaryDay, days) => {
	expect(daysToPayday(today, salaryDay)).toBe(days);
});

test('months run across the year end', () => {
	expect(monthsUpTo('2027-01', 3)).toEqual(['2026-11', '2026-12', '2027-01']);
});

test('recurring expenses and loans start as recurring', () => {
	expect(EXPENSE_TYPES.filter(recursByDefault)).toEqual(['recurring', 'loan']);
});
