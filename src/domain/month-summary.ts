import { dayNumber, daysIn, monthOf, type Day, type Month } from './calendar';
import {
	expectedEnd,
	expenseStatus,
	type ExpenseStatus,
	type MonthContext,
} from './expense-status';
import { sum, type Minor } from './money';
import type { BudgetLine, Expense, MonthPlan } from './records';
import { NO_PAYMENTS, type Spending } from './spending';

export const HISTORY_MONTHS = 6;

export type MonthRecords = {
	month: Month;
	/** False while `lines` holds recurring copies that are not yet stored. */
	opened: boolean;
	lines: BudgetLine[];
	/** This month's plan or, failing that, the latest before it. */
	latestPlan: MonthPlan | null;
	expenses: readonly Expense[];
	/** This month and the six before it, oldest first. */
	spending: Spending[];
};

type SafeToSpend = {
	perDay: Minor;
	remaining: Minor;
	unpaidBills: { expense: Expense; amount: Minor }[];
	/** Including today. */
	daysLeft: number;
};

export type MonthSummary = MonthContext & {
	month: Month;
	phase: 'past' | 'current' | 'future';
	plan: MonthPlan | null;
	/** An earlier month's salary, to offer while this month has none. */
	earlierSalary: Minor | null;
	planned: Minor;
	actual: Minor;
	/** salary − actual. This and `planGap` are null without a salary. */
	remaining: Minor | null;
	/** salary − planned */
	planGap: Minor | null;
	/** The expenses that have a budget or spending this month. */
	rows: ExpenseStatus[];
	/** Every other expense. */
	idle: ExpenseStatus[];
	unassigned: { count: number; amount: Minor };
	/** An estimate of the month's total. Null outside the current month and before any spending. */
	projected: Minor | null;
	safeToSpend: SafeToSpend | null;
};

function safeToSpend(remaining: Minor, rows: ExpenseStatus[], daysLeft: number): SafeToSpend {
	const unpaidBills = rows
		.filter((row) => row.bill === 'due' && row.planned > row.actual)
		.map((row) => ({ expense: row.expense, amount: row.planned - Math.max(0, row.actual) }));
	const free = Math.max(0, remaining - sum(unpaidBills.map((bill) => bill.amount)));
	return { perDay: Math.floor(free / daysLeft), remaining, unpaidBills, daysLeft };
}

function statuses(
	{ month, expenses, lines, spending }: MonthRecords,
	context: MonthContext
): ExpenseStatus[] {
	const byExpense = new Map(expenses.map((expense) => [expense.id, new Map<Month, Spending>()]));
	for (const group of spending) byExpense.get(group.expenseId ?? '')?.set(group.month, group);
	const lineOf = new Map(lines.map((line) => [line.expenseId, line]));
	// A month with no transaction at all is one when the app was not used, not a cheap month.
	const earlier = [...new Set(spending.map((group) => group.month))]
		.filter((used) => used < month)
		.map((used) => ({ month: used, daysInMonth: daysIn(used) }));

	return expenses.map((expense) => {
		const own = byExpense.get(expense.id);
		const first = earlier.findIndex((used) => own?.has(used.month));
		const history = (first < 0 ? [] : earlier.slice(first)).map((used) => {
			const { days, amounts } = own?.get(used.month) ?? NO_PAYMENTS;
			return { days, amounts, daysInMonth: used.daysInMonth };
		});
		return expenseStatus(
			expense,
			lineOf.get(expense.id),
			own?.get(month) ?? NO_PAYMENTS,
			history,
			context
		);
	});
}

export function summariseMonth(
	records: MonthRecords,
	today: Day,
	thresholdPct: number
): MonthSummary {
	const { month, latestPlan } = records;
	const phase = month < monthOf(today) ? 'past' : month > monthOf(today) ? 'future' : 'current';
	const context = {
		daysInMonth: daysIn(month),
		today: phase === 'current' ? dayNumber(today) : null,
		thresholdPct,
	};
	const all = statuses(records, context);
	const isListed = (row: ExpenseStatus) => row.budgeted || row.transactionCount > 0;
	const rows = all.filter(isListed);

	const known = new Set<string | null>(records.expenses.map((expense) => expense.id));
	const loose = records.spending
		.filter((group) => group.month === month && !known.has(group.expenseId))
		.flatMap((group) => group.amounts);
	const unassigned = { count: loose.length, amount: sum(loose) };

	const plan = latestPlan?.month === month ? latestPlan : null;
	const planned = sum(rows.map((row) => row.planned));
	const actual = sum(rows.map((row) => row.actual)) + unassigned.amount;
	const remaining = plan && plan.salaryAmount - actual;
	const daysLeft = context.today === null ? null : context.daysInMonth - context.today + 1;
	return {
		...context,
		month,
		phase,
		plan,
		earlierSalary: plan ? null : (latestPlan?.salaryAmount ?? null),
		planned,
		actual,
		remaining,
		planGap: plan && plan.salaryAmount - planned,
		rows,
		idle: all.filter((row) => !isListed(row)),
		unassigned,
		projected:
			phase === 'current' && actual > 0
				? sum(rows.map(expectedEnd)) + unassigned.amount
				: null,
		safeToSpend:
			remaining === null || daysLeft === null ? null : safeToSpend(remaining, rows, daysLeft),
	};
}

export function statusOf(
	summary: MonthSummary,
	expenseId: string | null | undefined
): ExpenseStatus | undefined {
	const isIt = (row: ExpenseStatus) => row.expense.id === expenseId;
	return summary.rows.find(isIt) ?? summary.idle.find(isIt);
}
