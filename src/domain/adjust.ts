import { alarmOf } from './attention';
import { expectedEnd, type ExpenseStatus } from './expense-status';
import { ceilToUnit, floorToUnit, type Minor } from './money';
import type { MonthSummary } from './month-summary';

export type BudgetSource = {
	/** Null is the unplanned part of the salary. */
	row: ExpenseStatus | null;
	/** The most that can be taken. */
	available: Minor;
	/** The part of that which will probably not be needed. */
	spare: Minor;
};

/** Enough to reach the likely month's end or, if that is within the budget, to end the warning. */
export function shortfall(row: ExpenseStatus, thresholdPct: number): Minor {
	const toMonthEnd = expectedEnd(row) - row.planned;
	if (toMonthEnd > 0) return ceilToUnit(toMonthEnd);
	return Math.max(0, ceilToUnit(Math.floor((row.actual * 100) / thresholdPct) + 1 - row.planned));
}

/** Where budget can come from: the unplanned salary, then the expenses with the most to spare. */
export function budgetSources(summary: MonthSummary, target: ExpenseStatus): BudgetSource[] {
	const expenses = summary.rows
		.filter(
			(row) =>
				row.expense.id !== target.expense.id && row.bill !== 'due' && alarmOf(row) === null
		)
		.map((row) => {
			const available = row.planned - Math.max(0, row.actual);
			const needed = summary.phase === 'past' ? row.actual : expectedEnd(row);
			return {
				row,
				available,
				spare: Math.min(available, floorToUnit(Math.max(0, row.planned - needed))),
			};
		})
		.sort((one, other) => other.spare - one.spare || other.available - one.available);
	const unplanned = summary.planGap ?? 0;
	return [{ row: null, available: unplanned, spare: unplanned }, ...expenses].filter(
		(source) => source.available > 0
	);
}

export const suggestedAmount = (need: Minor, source: BudgetSource): Minor =>
	Math.min(need, source.spare || source.available);

/** The first source that covers the need or, failing that, the one that comes closest. */
export function bestSource(
	need: Minor,
	sources: readonly BudgetSource[]
): BudgetSource | undefined {
	return (
		sources.find((source) => source.spare >= need) ??
		[...sources].sort((one, other) => other.spare - one.spare)[0]
	);
}
