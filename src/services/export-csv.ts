import { unparse } from 'papaparse';

import { readExpenses } from '@/db/expenses';
import type { Sql } from '@/db/rows';
import {
	countTransactions,
	readTransactionPage,
	type TransactionFilter,
} from '@/db/transaction-lists';
import { dayOf, type Month } from '@/domain/calendar';
import type { Currency } from '@/domain/money';
import type { Transaction } from '@/domain/records';

/** The months to export, oldest first. Null is all history. */
export type ExportRange = readonly Month[] | null;

const COLUMNS = ['date', 'time', 'amount', 'currency', 'merchant', 'expense', 'type', 'source'];
const PAGE = 2000;
/** Without it Excel reads the file in the system's code page, and Arabic is garbled. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's own pattern misses text that holds a line break, and the full-width signs. */
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

const toLines = (rows: (string | number)[][]) =>
	`${unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

const newestFirst = (range: ExportRange): TransactionFilter[] =>
	range?.map((month) => ({ month })).reverse() ?? [{}];

export async function countExported(db: Sql, range: ExportRange): Promise<number> {
	let total = 0;
	for (const filter of newestFirst(range)) total += await countTransactions(db, filter);
	return total;
}

/** The transactions of `range`, newest first. */
export async function writeCsv(db: Sql, range: ExportRange, currency: Currency): Promise<string> {
	const expenses = new Map((await readExpenses(db)).map((expense) => [expense.id, expense]));
	const cells = (row: Transaction) => {
		const expense = expenses.get(row.expenseId ?? '');
		return [
			dayOf(row.occurredAt),
			row.timeKnown ? row.occurredAt.slice(11) : '',
			// As a number, a refund's minus sign is not taken for a formula.
			row.amount / 100,
			currency,
			row.merchant,
			expense?.name ?? '',
			expense?.type ?? '',
			row.source,
		];
	};
	const parts = [BYTE_ORDER_MARK, toLines([COLUMNS])];
	for (const filter of newestFirst(range)) {
		let page = await readTransactionPage(db, filter, PAGE);
		while (page.length > 0) {
			parts.push(toLines(page.map(cells)));
			page = await readTransactionPage(db, filter, PAGE, page.at(-1));
		}
	}
	return parts.join('');
}
