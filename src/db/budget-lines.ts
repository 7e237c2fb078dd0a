import { and, between, eq, gt, sql } from 'drizzle-orm';

import { monthOf, toDay, type Month } from '@/domain/calendar';
import type { Minor } from '@/domain/money';
import { budgetLineId, type BudgetLine } from '@/domain/records';
import { copiesDue } from '@/domain/recurring';

import { keptRead, until } from './kept-reads';
import { findRow, isLive, selectRows, type Sql } from './rows';
import { budgetLines } from './schema';
import type { Writer } from './writer';

const currentMonth = (writer: Writer): Month => monthOf(toDay(writer.now));

const latestLinesBefore = (month: Month) => sql`${budgetLines}.rowid in (
	select (
		select rowid from budget_lines earlier
		where expense_id = expenses.id and month < ${month} and deleted = 0 and origin <> 'moved'
		order by month desc limit 1
	)
	from expenses where recurring and not archived and not deleted
)`;

/** A month's budgets as they stand once it is opened, and the copies that opening it would write. */
export async function readLines(db: Sql, month: Month, current: Month) {
	const { stored, sources } = await keptRead(
		db,
		`lines ${month}`,
		until('budgetLine', 'expense'),
		async () => ({
			stored: await selectRows(db, 'budgetLine', eq(budgetLines.month, month)),
			sources: await selectRows(db, 'budgetLine', latestLinesBefore(month)),
		})
	);
	const copies = copiesDue(month, current, sources, stored);
	const byId = new Map([...stored, ...copies].map((line) => [line.id, line]));
	return { lines: [...byId.values()].filter((line) => !line.deleted), copies };
}

export function readExpenseLines(
	db: Sql,
	expenseId: string,
	first: Month,
	last: Month
): Promise<BudgetLine[]> {
	const wanted = and(
		eq(budgetLines.expenseId, expenseId),
		between(budgetLines.month, first, last)
	);
	return selectRows(db, 'budgetLine', and(isLive(budgetLines), wanted));
}

/** Copies the recurring budgets into a month. */
export async function openMonth(writer: Writer, month: Month): Promise<void> {
	const { copies } = await readLines(writer.sql, month, currentMonth(writer));
	writer.saveStamped('budgetLine', copies);
}

/** Brings the untouched copies of future months into step with what they were copied from. */
export async function refreshFutureMonths(writer: Writer): Promise<void> {
	const future = await writer.sql
		.selectDistinct({ month: budgetLines.month })
		.from(budgetLines)
		.where(gt(budgetLines.month, currentMonth(writer)))
		.orderBy(budgetLines.month);
	for (const { month } of future) await openMonth(writer, month);
}

/** Sets an expense's budget for a month. The same amount again changes nothing, and keeps moves. */
export async function setBudget(
	writer: Writer,
	expenseId: string,
	month: Month,
	plannedAmount: Minor
): Promise<void> {
	await openMonth(writer, month);
	const id = budgetLineId(expenseId, month);
	const line = await findRow(writer.sql, 'budgetLine', id);
	if (line?.plannedAmount !== plannedAmount) {
		await writer.save('budgetLine', [
			{ id, expenseId, month, plannedAmount, movedAmount: 0, origin: 'edited' },
		]);
	}
	await refreshFutureMonths(writer);
}

export async function removeBudget(writer: Writer, expenseId: string, month: Month): Promise<void> {
	await openMonth(writer, month);
	await writer.patch('budgetLine', [budgetLineId(expenseId, month)], {
		deleted: true,
		origin: 'edited',
	});
	await refreshFutureMonths(writer);
}

/** Null stands for the unplanned part of the salary. */
export type BudgetMove = { month: Month; from: string | null; to: string | null; amount: Minor };

/** For one month only. The same move with `from` and `to` swapped undoes it. */
export async function moveBudget(
	writer: Writer,
	{ month, from, to, amount }: BudgetMove
): Promise<void> {
	await openMonth(writer, month);
	for (const [expenseId, change] of [
		[from, -amount],
		[to, amount],
	] as const) {
		if (expenseId === null) continue;
		const id = budgetLineId(expenseId, month);
		const line = await findRow(writer.sql, 'budgetLine', id);
		const plannedAmount = (line?.plannedAmount ?? 0) + change;
		const movedAmount = (line?.movedAmount ?? 0) + change;
		const origin = line && line.origin !== 'moved' ? 'edited' : 'moved';
		const deleted = origin === 'moved' && plannedAmount === 0;
		await writer.save('budgetLine', [
			{ id, expenseId, month, plannedAmount, movedAmount, origin, deleted },
		]);
	}
}
