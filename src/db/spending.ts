import { and, sql } from 'drizzle-orm';

import { shiftMonth, type Month } from '@/domain/calendar';
import type { Spending } from '@/domain/spending';

import { isAmong, isLive, type Sql } from './rows';
import { transactions } from './schema';

const MONTHS_KEPT = 12;

/** The months last read from each database. A save rereads its own month, not the six before. */
const recentMonths = new WeakMap<Sql, Map<Month, Spending[]>>();

/** Whatever changes transactions calls this: with their months, old and new, or none for all. */
export function forgetSpending(db: Sql, months?: readonly Month[]): void {
	if (!months) recentMonths.delete(db);
	for (const month of months ?? []) recentMonths.get(db)?.delete(month);
}

const numbers = (json: string): number[] => JSON.parse(json);

/** Read from the covering index alone. */
function selectSpending(db: Sql, months: readonly Month[]): Promise<Spending[]> {
	const { month, expenseId, occurredAt, amount } = transactions;
	return db
		.select({
			month,
			expenseId,
			days: sql`json_group_array(substr(${occurredAt}, 9, 2) + 0)`.mapWith(numbers),
			amounts: sql`json_group_array(${amount})`.mapWith(numbers),
		})
		.from(transactions)
		.where(and(isLive(transactions), isAmong(month, months)))
		.groupBy(month, expenseId)
		.orderBy(month, expenseId);
}

/** One entry for each expense and month, oldest first. */
export async function readSpending(db: Sql, first: Month, last: Month): Promise<Spending[]> {
	const months: Month[] = [];
	for (let month = first; month <= last; month = shiftMonth(month, 1)) months.push(month);
	const kept = recentMonths.get(db) ?? new Map<Month, Spending[]>();
	const missing = months.filter((month) => !kept.has(month));
	const read = missing.length > 0 ? await selectSpending(db, missing) : [];
	const wanted = months.map(
		(month) =>
			[month, kept.get(month) ?? read.filter((group) => group.month === month)] as const
	);
	const others = [...kept].filter(([month]) => month < first || month > last);
	recentMonths.set(db, new Map([...others, ...wanted].slice(-MONTHS_KEPT)));
	return wanted.flatMap(([, groups]) => groups);
}
