import { monthsUpTo, shiftMonth, type Month } from '@/domain/calendar';
import type { ChartMonth } from '@/domain/charts';
import { sum } from '@/domain/money';

import { readLines } from './budget-lines';
import { readExpenses } from './expenses';
import { findRow, type Sql } from './rows';
import { readSpending } from './spending';

/** `count` months ending with `last`, oldest first, with the totals that Plan shows for each. */
export async function readChartMonths(
	db: Sql,
	last: Month,
	count: number,
	currentMonth: Month
): Promise<ChartMonth[]> {
	const live = new Set((await readExpenses(db)).map((expense) => expense.id));
	const spending = await readSpending(db, shiftMonth(last, 1 - count), last);
	const months: ChartMonth[] = [];
	for (const month of monthsUpTo(last, count)) {
		const { lines } = await readLines(db, month, currentMonth);
		const groups = spending.filter((group) => group.month === month);
		months.push({
			month,
			salary: (await findRow(db, 'monthPlan', month))?.salaryAmount ?? null,
			planned: sum(
				lines.filter((line) => live.has(line.expenseId)).map((line) => line.plannedAmount)
			),
			payments: {
				days: groups.flatMap((group) => group.days),
				amounts: groups.flatMap((group) => group.amounts),
			},
		});
	}
	return months;
}
