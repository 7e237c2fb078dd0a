import { and, eq, sql } from 'drizzle-orm';

import { dayNumber, monthOf, shiftMonth, type Month } from '@/domain/calendar';
import type { Transaction } from '@/domain/records';
import type { Spending } from '@/domain/spending';

import { keptRead, type Follow } from './kept-reads';
import { builtOnce, isLive, type Sql } from './rows';
import { transactions } from './schema';

const ZERO = '0'.charCodeAt(0);

const numbers = (json: string): number[] => JSON.parse(json);

/** Days come as two digits each, run together, which SQLite writes faster than an array. */
function dayNumbers(digits: string): number[] {
	const digit = (at: number) => digits.charCodeAt(at) - ZERO;
	const days: number[] = [];
	for (let at = 0; at < digits.length; at += 2) days.push(10 * digit(at) + digit(at + 1));
	return days;
}

/** Read from the covering index alone. */
const spendingIn = builtOnce((db) => {
	const { month, expenseId, occurredAt, amount } = transactions;
	return db
		.select({
			month,
			expenseId,
			days: sql`group_concat(substr(${occurredAt}, 9, 2), '')`.mapWith(dayNumbers),
			amounts: sql`json_group_array(${amount})`.mapWith(numbers),
		})
		.from(transactions)
		.where(and(isLive(transactions), eq(month, sql.placeholder('month'))))
		.groupBy(expenseId)
		.prepare();
});

/** Undefined where the new row could be the first charge, whose place only the index knows. */
function withPayment(
	groups: Spending[] | undefined,
	{ expenseId, occurredAt, amount }: Transaction
): Spending[] | undefined {
	const own = groups?.find((group) => group.expenseId === expenseId);
	const firstChargeDay = own?.days[own.amounts.findIndex((paid) => paid > 0)];
	if (!own || !firstChargeDay || dayNumber(occurredAt) <= firstChargeDay) return undefined;
	const days = [...own.days, dayNumber(occurredAt)];
	const amounts = [...own.amounts, amount];
	return groups?.map((group) => (group === own ? { ...own, days, amounts } : group));
}

/** A new transaction joins its group. An edit or a deletion has the month read again. */
const followPayments =
	(month: Month): Follow<Spending[]> =>
	(groups, change) => {
		if (change.entity !== 'transaction') return groups;
		const counts = (row: Transaction) => !row.deleted && monthOf(row.occurredAt) === month;
		if (!change.replaced || change.replaced.some(counts)) return undefined;
		return change.rows.filter(counts).reduce(withPayment, groups);
	};

/** One entry for each expense and month, oldest first. */
export async function readSpending(db: Sql, first: Month, last: Month): Promise<Spending[]> {
	const groups: Spending[] = [];
	for (let month = first; month <= last; month = shiftMonth(month, 1)) {
		const read = () => spendingIn(db).all({ month });
		groups.push(
			...(await keptRead<Spending[]>(db, `spending ${month}`, followPayments(month), read))
		);
	}
	return groups;
}
