import { and, eq, sql } from 'drizzle-orm';

import { shiftMonth, type Month } from '@/domain/calendar';
import type { Spending } from '@/domain/spending';

import { keptRead } from './kept-reads';
import { builtOnce, isLive, type Sql } from './rows';
import { transactions } from './schema';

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
		})
		.from(transactions)
		.where(and(isLive(transactions), eq(month, sql.placeholder('month'))))
		.groupBy(expenseId)
		.prepare();
});

/** One entry for each expense and month, oldest first. */
export async function readSpending(db: Sql, first: Month, last: Month): Promise<Spending[]> {
	const groups: Spending[] = [];
	for (let month = first; month <= last; month = shiftMonth(month, 1)) {
		const read = () => spendingIn(db).all({ month });
		groups.push(
			...(await keptRead(
				db,
				`spending ${month}`,
				['transaction', `transaction ${month}`],
				read
			))
		);
	}
	return groups;
}
