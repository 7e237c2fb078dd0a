import type { Minor } from './money';

export type BudgetState = 'ok' | 'approaching' | 'exceeded';

// Ratios are compared by cross-multiplying integers: in floats, 0.8 > 0.7 + 0.1.

export function budgetState(actual: Minor, planned: Minor, thresholdPct: number): BudgetState {
	if (actual > planned) return 'exceeded';
	return planned > 0 && actual * 100 >= planned * thresholdPct ? 'approaching' : 'ok';
}

/** actual / planned > day / daysInMonth + 0.1 */
export function isAheadOfPace(
	actual: Minor,
	planned: Minor,
	day: number,
	daysInMonth: number
): boolean {
	return actual * daysInMonth * 10 > planned * (day * 10 + daysInMonth);
}
