import { and, between, count, desc, eq, or, sql, type SQL } from 'drizzle-orm';

import type { Day, Month } from '@/domain/calendar';
import { merchantKey, sameMerchant } from '@/domain/match/merchant-key';
import { readAmount } from '@/domain/money';
import type { Transaction } from '@/domain/records';
import { foldText } from '@/domain/text';

import { keptRead, until } from './kept-reads';
import { builtOnce, isAmong, isLive, selectRows, syncedColumns, type Sql } from './rows';
import { transactions } from './schema';

export type TransactionFilter = {
	month?: Month;
	/** Null asks for the unassigned ones. */
	expenseId?: string | null;
	/** Part of a merchant's name, or an amount. */
	search?: string;
};
export type PageEnd = Pick<Transaction, 'occurredAt' | 'id'>;

/** Null and the ids of missing expenses. It hops along the index from one expense to the next. */
const UNASSIGNED_IDS = sql`(
	with recursive used(id) as (
		select min(expense_id) from transactions where deleted = 0
		union all
		select (select min(expense_id) from transactions where deleted = 0 and expense_id > used.id)
		from used where id is not null
	)
	select id from used where id is null or id not in (select id from expenses where not deleted)
)`;

/** Looks under each unassigned id in turn: for an `or` of them, SQLite reads the whole ledger. */
const newestUnassigned = (wanted: SQL | undefined, limit: number) => sql`${transactions}.rowid in (
	select found.rowid from ${UNASSIGNED_IDS} loose cross join transactions found
	where found.rowid in (
		select rowid from transactions where expense_id is loose.id and ${wanted}
		order by occurred_at desc, id desc limit ${limit}
	)
)`;
const NO_LIMIT = -1;

function matching(search: string): SQL | undefined {
	const words = foldText(search).split(' ').filter(Boolean);
	const byName = and(...words.map((word) => sql`instr(${transactions.foldedMerchant}, ${word})`));
	const amount = readAmount(search);
	if (!('minor' in amount)) return byName;
	// "125" finds 125.50 too.
	const least = Math.abs(amount.minor);
	const most = least % 100 === 0 ? least + 99 : least;
	return or(byName, sql`abs(${transactions.amount}) between ${least} and ${most}`);
}

function filtered(
	{ month, expenseId, search = '' }: TransactionFilter,
	also?: SQL,
	limit = NO_LIMIT
): SQL | undefined {
	const wanted = and(
		isLive(transactions),
		month === undefined ? undefined : between(transactions.occurredAt, month, `${month}-32`),
		typeof expenseId === 'string' ? eq(transactions.expenseId, expenseId) : undefined,
		matching(search),
		also
	);
	return expenseId === null ? newestUnassigned(wanted, limit) : wanted;
}

/** Newest first. `after` is the last row of the page before. */
export function readTransactionPage(
	db: Sql,
	filter: TransactionFilter,
	limit: number,
	after?: PageEnd
): Promise<Transaction[]> {
	const older =
		after &&
		sql`(${transactions.occurredAt}, ${transactions.id}) < (${after.occurredAt}, ${after.id})`;
	return selectRows(db, 'transaction', filtered(filter, older, limit), {
		orderBy: [desc(transactions.occurredAt), desc(transactions.id)],
		limit,
	});
}

export async function countTransactions(db: Sql, filter: TransactionFilter): Promise<number> {
	const [row] = await db.select({ total: count() }).from(transactions).where(filtered(filter));
	return row?.total ?? 0;
}

const transactionsOn = builtOnce((db) =>
	syncedColumns(db, 'transaction')
		.where(
			sql`${transactions}.rowid in (
				select saved.rowid from json_each(${sql.placeholder('days')}) day
				cross join transactions saved
				where saved.deleted = 0 and saved.occurred_at between day.value and day.value || 'U'
			)`
		)
		.prepare()
);

/** The saved transactions that a paste from these days could repeat. */
export function readTransactionsOn(db: Sql, days: readonly Day[]): Promise<readonly Transaction[]> {
	const wanted = JSON.stringify([...new Set(days)]);
	const read = () => transactionsOn(db).all({ days: wanted }) as Promise<Transaction[]>;
	return keptRead(db, `days ${wanted}`, until('transaction'), read);
}

/** The unassigned transactions from the same merchant, however it was spelled. */
export async function readUnassignedFrom(db: Sql, merchant: string): Promise<Transaction[]> {
	const key = merchantKey(merchant);
	if (key === '') return [];
	const unassigned = filtered({ expenseId: null });
	const names = await db
		.selectDistinct({ name: transactions.merchant })
		.from(transactions)
		.where(unassigned);
	const spellings = names
		.map(({ name }) => name)
		.filter((name) => sameMerchant(key, merchantKey(name)));
	if (spellings.length === 0) return [];
	return selectRows(
		db,
		'transaction',
		and(unassigned, isAmong(transactions.merchant, spellings))
	);
}
