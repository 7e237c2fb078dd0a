import { expect, test } from 'bun:test';
import fc from 'fast-check';

import { axisTicks, dailySeries } from '../charts';

const february = {
	month: '2027-02',
	salary: null,
	planned: 280_000,
	payments: { days: [3, 1, 3], amounts: [5000, 2000, -9000] },
};
const actuals = (today) => dailySeries(february, today).flatMap((day) => day.actual ?? []);

test('the running total falls with a refund and stops at today', () => {
	expect(actuals('2027-02-04')).toEqual([2000, 2000, -2000, -2000]);
	expect(actuals('2027-03-01')).toHaveLength(28);
});

test('the running total takes in a payment dated ahead', () => {
	expect(actuals('2027-02-02')).toEqual([2000, 2000, -2000]);
	expect(actuals('2027-01-31')).toEqual([2000, 2000, -2000]);
});

test('the pace line rises evenly to the planned total', () => {
	const paces = dailySeries(february, '2027-02-04').map((day) => day.pace);
	expect([paces[0], paces[13], paces[27]]).toEqual([10_000, 140_000, 280_000]);
});

test('an axis is round, and has height even when all is zero', () => {
	expect(axisTicks([1_200_000])).toEqual([0, 500_000, 1_000_000, 1_500_000]);
	expect(axisTicks([0, 0])).toEqual([0, 100]);
	expect(axisTicks([-25_000])).toEqual([-25_000, -20_000, -15_000, -10_000, -5000, 0]);
});

test('an axis holds zero and every value in two to seven ticks', () => {
	fc.assert(
		fc.property(fc.array(fc.integer({ min: -1e13, max: 1e13 })), (values) => {
			const ticks = axisTicks(values);
			expect(ticks).toContain(0);
			expect(ticks.length).toBeWithin(2, 8);
			expect(values.every((value) => value >= ticks[0] && value <= ticks.at(-1))).toBe(true);
		}),
		{ seed: 7, numRuns: 500 }
	);
});
