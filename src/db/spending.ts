import { and, between, sql } from 'drizzle-orm';

import type { Month } from '@/domain/calendar';
import type { Spending } from '@/domain/spending';

import { isLive, type Sql } from './rows';
import { transactions } from './schema';

const numbers = (json: string): number[] => JSON.parse(json);

/** One row for each expense and month, read from the covering index alone. */
export function readSpending(db: Sql, first: Month, last: Month): Promise<Spending[]> {
	const { month, expenseId, occurredAt, amount } = transactions;
	return db
		.select({
			month,
			expenseId,
			days: sql`json_group_array(substr(${occurredAt}, 9, 2) + 0)`.mapWith(numbers),
			amounts: sql`json_group_array(${amount})`.mapWith(numbers),
		})
		.from(transactions)
		.where(and(isLive(transactions), between(month, first, last)))
		.groupBy(month, expenseId)
		.orderBy(month, expenseId);
}
