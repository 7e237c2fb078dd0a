import { and, eq, sql } from 'drizzle-orm';

import { dayNumber, monthOf, shiftMonth, type Month } from '@/domain/calendar';
import type { Transaction } from '@/domain/records';
import type { Spending } from '@/domain/spending';

import { keptRead, type Follow } from './kept-reads';
import { builtOnce, isLive, type Sql } from './rows';
import { transactions } from './schema';

type Group = Spending & { firstChargeAt: string | null };

const numbers = (json: string): number[] => JSON.parse(json);

/** Read from the covering index alone. */
const spendingIn = builtOnce((db) => {
	const { month, expenseId, occurredAt, amount } = transactions;
	return db
		.select({
			month,
			expenseId,
			days: sql`json_group_array(substr(${occurredAt}, 9, 2) + 0)`.mapWith(numbers),
			amounts: sql`json_group_array(${amount})`.mapWith(numbers),
			firstChargeAt: sql<string | null>`min(${occurredAt}) filter (where ${amount} > 0)`,
		})
		.from(transactions)
		.where(and(isLive(transactions), eq(month, sql.placeholder('month'))))
		.groupBy(expenseId)
		.prepare();
});

/** Undefined where the new row would be the first charge, whose place only the index knows. */
function withPayment(
	groups: Group[] | undefined,
	{ expenseId, occurredAt, amount }: Transaction
): Group[] | undefined {
	const own = groups?.find((group) => group.expenseId === expenseId);
	if (!own?.firstChargeAt || occurredAt <= own.firstChargeAt) return undefined;
	const days = [...own.days, dayNumber(occurredAt)];
	const amounts = [...own.amounts, amount];
	return groups?.map((group) => (group === own ? { ...own, days, amounts } : group));
}

/** A new transaction joins its group. An edit or a deletion has the month read again. */
const followPayments =
	(month: Month): Follow<Group[]> =>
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
			...(await keptRead<Group[]>(db, `spending ${month}`, followPayments(month), read))
		);
	}
	return groups;
}
