import type { ExpenseStatus } from './expense-status';
import { floorToUnit, type Minor } from './money';
import type { MonthSummary } from './month-summary';

export type ExpenseAlarm = 'exceeded' | 'headingOver' | 'approaching';

export type Concern =
	| { kind: ExpenseAlarm; row: ExpenseStatus }
	| { kind: 'pastSalary' | 'headingPastSalary'; by: Minor }
	| { kind: 'unassigned'; count: number; amount: Minor };

/** The worst thing that can be said of an expense, if it is worth saying. */
export function alarmOf(row: ExpenseStatus): ExpenseAlarm | null {
	if (row.state === 'exceeded') return 'exceeded';
	if (row.quiet) return null;
	// With nothing spent, a forecast only says that the budget is low. The editor says that.
	if (row.forecast?.warn && row.actual > 0) return 'headingOver';
	return row.state === 'approaching' ? 'approaching' : null;
}

/** What each day left, today included, may cost for the budget to hold. */
export function dailyAllowance(row: ExpenseStatus, { daysInMonth, today }: MonthSummary): Minor {
	const exact = Math.floor(
		Math.max(0, row.planned - row.actual) / (daysInMonth - (today ?? 1) + 1)
	);
	return floorToUnit(exact) || exact;
}

/** What is worth acting on in a month that is not over, worst first. */
export function concerns(summary: MonthSummary): Concern[] {
	const { plan, remaining, projected, unassigned } = summary;
	const alarmed = (kind: ExpenseAlarm, badness: (row: ExpenseStatus) => number) =>
		summary.rows
			.filter((row) => alarmOf(row) === kind)
			// A budget that was topped up to where it should end has been dealt with.
			.filter((row) => kind !== 'approaching' || row.moved <= 0)
			.sort((one, other) => badness(other) - badness(one))
			.map((row): Concern => ({ kind, row }));
	const overshoot = plan && projected !== null ? projected - plan.salaryAmount : 0;
	const pastSalary = remaining !== null && remaining < 0;

	const all: (Concern | false)[] = [
		pastSalary && { kind: 'pastSalary', by: -remaining },
		...alarmed('exceeded', (row) => row.actual - row.planned),
		!pastSalary && overshoot > 0 && { kind: 'headingPastSalary', by: overshoot },
		...alarmed('headingOver', (row) => -(row.forecast?.passesOn ?? 0)),
		...alarmed('approaching', (row) => row.actual / row.planned),
		unassigned.count > 0 && { kind: 'unassigned', ...unassigned },
	];
	return all.filter((concern) => concern !== false);
}
