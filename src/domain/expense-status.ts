import { billStatus, type BillStatus } from './bills';
import { budgetState, isAheadOfPace, type BudgetState } from './budget';
import { forecast, type Forecast } from './forecast';
import { sum, type Minor } from './money';
import type { BudgetLine, Expense } from './records';
import { dailyTotals, type Payments } from './spending';

export type MonthContext = {
	daysInMonth: number;
	/** The day of the month; null unless this is the current month. */
	today: number | null;
	thresholdPct: number;
};
export type EarlierMonth = Payments & { daysInMonth: number };

export type ExpenseStatus = {
	expense: Expense;
	/** False when the expense has spending but no budget this month. */
	budgeted: boolean;
	planned: Minor;
	moved: Minor;
	actual: Minor;
	transactionCount: number;
	state: BudgetState;
	aheadOfPace: boolean;
	bill: BillStatus;
	/** A paid bill within its budget. Its state and pace are shown, but raise no alarm. */
	quiet: boolean;
	/** Null outside the current month, and for a paid bill. */
	forecast: Forecast | null;
	/** The mean of the last three months that the expense was in use. */
	recentAverage: Minor | null;
};

export function expenseStatus(
	expense: Expense,
	line: BudgetLine | undefined,
	payments: Payments,
	history: readonly EarlierMonth[],
	{ daysInMonth, today, thresholdPct }: MonthContext
): ExpenseStatus {
	const planned = line?.plannedAmount ?? 0;
	const moved = line?.movedAmount ?? 0;
	const actual = sum(payments.amounts);
	const state = budgetState(actual, planned, thresholdPct);
	const bill = billStatus(expense.type, planned, payments, history);
	const recent = history.slice(-3).map((month) => sum(month.amounts));
	return {
		expense,
		budgeted: line !== undefined,
		planned,
		moved,
		actual,
		transactionCount: payments.amounts.length,
		state,
		aheadOfPace: today !== null && isAheadOfPace(actual, planned, today, daysInMonth),
		bill,
		quiet: bill === 'paid' && state !== 'exceeded',
		forecast:
			today === null || bill === 'paid'
				? null
				: forecast({
						planned,
						daysInMonth,
						spent: dailyTotals(payments, today),
						history: history.map((month) => dailyTotals(month, month.daysInMonth)),
					}),
		recentAverage: recent.length > 0 ? Math.round(sum(recent) / recent.length) : null,
	};
}

/** Where the expense will probably end the month. Without evidence, at its budget. */
export function expectedEnd({ actual, planned, bill, forecast: estimate }: ExpenseStatus): Minor {
	if (bill === 'paid') return actual;
	const projected = bill === 'due' && !estimate?.warn ? null : estimate?.projected;
	return Math.max(actual, projected ?? planned);
}
