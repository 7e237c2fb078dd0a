import { beforeEach, expect, test } from 'bun:test';

import { deleteExpense } from '@/db/expenses';
import { readTransactionsOn, readUnassignedFrom } from '@/db/transaction-lists';
import { saveTransactions } from '@/db/transactions';

import { fillLedger } from '../../../test/support/ledger';
import { openBudget, purchase } from './budget';

const SHOPS = {
	'100% Juice': 900,
	a_b: 700,
	axb: 12_550,
	'Joe\'s "Diner"': -12_550,
	'أسواق الإمارة': 12_500,
	'Café Nord': 125_000,
	'محطة ٢٤': 300,
	'C:\\shop': 400,
};

let budget;
beforeEach(async () => {
	budget = await openBudget();
});
const merchants = (rows) => rows.map((row) => row.merchant).sort();

test.each([
	['%', ['100% Juice']],
	['_', ['a_b']],
	['\\', ['C:\\shop']],
	["joe's", ['Joe\'s "Diner"']],
	['Joe’s', ['Joe\'s "Diner"']],
	['“diner”', ['Joe\'s "Diner"']],
	["' or 1=1 --", []],
	['اسواق الاماره', ['أسواق الإمارة']],
	['أَسـواق', ['أسواق الإمارة']],
	['  NORD\u200f cafe ', ['Café Nord']],
	['24', ['محطة ٢٤']],
	['125.50', ['Joe\'s "Diner"', 'axb']],
	['١٢٥', ['Joe\'s "Diner"', 'axb', 'أسواق الإمارة']],
	['1,250', ['Café Nord']],
	['  ', Object.keys(SHOPS).sort()],
])('searching for %p', async (search, found) => {
	const rows = Object.entries(SHOPS).map(([merchant, amount]) =>
		purchase(null, amount, budget.today, { merchant })
	);
	await budget.write(saveTransactions, rows);
	expect(merchants(await budget.list({ search }))).toEqual(found);
});

test('pages give every matching row once, newest first, even within one second', async () => {
	const size = { transactions: 300, months: 3, expenses: 10, today: budget.today };
	const [food, , gone] = await fillLedger(budget.database, size);
	await budget.write(deleteExpense, gone);
	const sameSecond = Array.from({ length: 20 }, () => purchase(null, 5, '2026-12-31'));
	await budget.write(saveTransactions, sameSecond);
	const all = await budget.list();
	const order = all.map((row) => row.occurredAt + row.id);
	expect(order).toHaveLength(320);
	expect(order).toEqual([...order].sort((one, other) => (one < other ? 1 : -1)));

	const isLoose = (row) => row.expenseId === null || row.expenseId === gone;
	const inDecember = (row) => row.occurredAt.startsWith('2026-12');
	for (const [filter, wanted] of [
		[{}, () => true],
		[{ month: '2026-12' }, inDecember],
		[{ expenseId: food }, (row) => row.expenseId === food],
		[{ expenseId: null }, isLoose],
		[{ expenseId: null, month: '2026-12' }, (row) => isLoose(row) && inDecember(row)],
		[{ expenseId: null, search: 'grill' }, (row) => isLoose(row) && /Grill/.test(row.merchant)],
	]) {
		const seen = [];
		for (let page; (page = await budget.list(filter, 7, seen.at(-1))).length > 0;)
			seen.push(...page);
		expect(seen).toEqual(all.filter(wanted));
	}
});

test('a day’s transactions run from its first second to its last', async () => {
	const times = ['09T23:59:59', '10T00:00:00', '10T23:59:59', '11T00:00:00'];
	for (const time of times)
		await budget.spend(null, 1, '', { merchant: time, occurredAt: `2027-01-${time}` });
	const rows = await budget.read(readTransactionsOn, ['2027-01-10', '2027-01-10']);
	expect(merchants(rows)).toEqual(times.slice(1, 3));
});

test('a merchant’s unassigned transactions are found however they were spelled', async () => {
	await budget.expense('food', 1000);
	for (const merchant of ['Fresh Mart', 'FRESH MART 0421', 'Dune Café', ''])
		await budget.spend(null, 1, budget.today, { merchant });
	await budget.spend('food', 1, budget.today, { merchant: 'Fresh Mart' });
	const rows = await budget.read(readUnassignedFrom, 'fresh mart');
	expect(merchants(rows)).toEqual(['FRESH MART 0421', 'Fresh Mart']);
	expect(await budget.read(readUnassignedFrom, '')).toEqual([]);
});
