import { expect, test } from 'bun:test';

import { allowanceOf, tierAt } from '../tiers';

test.each([
	['free', 3, false, 3, false],
	['premium', Infinity, true, null, false],
	['investment', 3, false, 3, true],
	['bundle', Infinity, true, null, true],
])('what %s unlocks', (tier, goals, dailyChart, exportMonths, allScenarios) => {
	expect(allowanceOf(tier)).toEqual({ goals, dailyChart, exportMonths, allScenarios });
});

test.each([
	['2027-02-01T10:00:00.000Z', 'bundle'],
	['2027-02-01T10:00:00.001Z', 'bundle'],
	['2027-02-04T10:00:00.000Z', 'bundle'],
	['2027-02-04T10:00:00.001Z', 'free'],
])('at %s a tier that expires on 1 February at 10:00 is %s', (now, tier) => {
	const expiresAt = Date.parse('2027-02-01T10:00:00Z');
	expect(tierAt({ tier: 'bundle', expiresAt }, Date.parse(now))).toBe(tier);
});

test('a tier without an expiry holds', () => {
	expect(tierAt({ tier: 'premium', expiresAt: null }, 8.64e15)).toBe('premium');
});
