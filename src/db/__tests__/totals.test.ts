import { expect, test } from 'bun:test';
import fc from 'fast-check';

import { readChartMonths } from '@/db/chart-months';
import { deleteExpense, setArchived } from '@/db/expenses';
import { forgetReads } from '@/db/kept-reads';
import { readRules } from '@/db/merchant-rules';
import { countTransactions } from '@/db/transaction-lists';
import { setTransactionDeleted } from '@/db/transactions';
import { actualOf } from '@/domain/charts';

import { openBudget } from './budget';

const MONTHS = ['2026-11', '2026-12', '2027-01', '2027-02'];
const EXPENSES = ['food', 'rent', 'gift'];
const KINDS = 'spend spend spend spend discard restore budget move remove archive delete salary';
const action = fc.record({
	kind: fc.constantFrom(...KINDS.split(' ')),
	id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'),
	expense: fc.constantFrom(...EXPENSES),
	unassigned: fc.boolean(),
	month: fc.constantFrom(...MONTHS),
	day: fc.constantFrom('01', '15', '28'),
	amount: fc.integer({ min: -50_000, max: 200_000 }),
});
const total = (rows) => rows.reduce((sum, row) => sum + row.amount, 0);

async function totalsAgree(actions) {
	const budget = await openBudget('2027-01-15');
	for (const name of EXPENSES) await budget.expense(name, 100_000, { month: MONTHS[0] });
	const readAll = () =>
		Promise.all([budget.read(readRules), ...MONTHS.map((month) => budget.summary(month))]);
	const saved = new Map();
	const live = new Set(EXPENSES);
	for (const { kind, id, expense, unassigned, month, day, amount } of actions) {
		const expenseId = unassigned ? null : expense;
		if (kind === 'spend')
			saved.set(
				id,
				await budget.spend(expenseId, amount, `${month}-${day}`, {
					id,
					merchant: `shop ${id}`,
				})
			);
		if ((kind === 'discard' || kind === 'restore') && saved.has(id)) {
			saved.get(id).deleted = kind === 'discard';
			await budget.write(setTransactionDeleted, id, kind === 'discard');
		}
		if (kind === 'budget') await budget.set(expense, month, Math.abs(amount));
		if (kind === 'move') await budget.move(null, expense, Math.abs(amount), month);
		if (kind === 'remove') await budget.remove(expense, month);
		if (kind === 'archive') await budget.write(setArchived, expense, true);
		if (kind === 'delete' && live.delete(expense)) await budget.write(deleteExpense, expense);
		if (kind === 'salary') await budget.salary(Math.abs(amount) + 1, month);

		const kept = await readAll();
		await budget.read(async (db) => forgetReads(db));
		expect(kept).toEqual(await readAll());
	}

	for (const chart of await budget.read(readChartMonths, '2027-02', MONTHS.length, '2027-01')) {
		const { month } = chart;
		const rows = [...saved.values()].filter(
			(row) => !row.deleted && row.occurredAt.startsWith(month)
		);
		const loose = rows.filter((row) => !live.has(row.expenseId));
		const summary = await budget.summary(month);
		expect(summary.actual).toBe(total(rows));
		expect(actualOf(chart)).toBe(total(rows));
		expect(chart.planned).toBe(summary.planned);
		expect(total(await budget.list({ month }))).toBe(total(rows));
		expect(summary.unassigned).toEqual({ count: loose.length, amount: total(loose) });
		expect(total(await budget.list({ month, expenseId: null }))).toBe(total(loose));
		expect(await budget.read(countTransactions, { month, expenseId: null })).toBe(loose.length);
		for (const { expense, actual } of summary.rows) {
			expect(actual).toBe(total(rows.filter((row) => row.expenseId === expense.id)));
			expect(total(await budget.list({ month, expenseId: expense.id }))).toBe(actual);
		}
	}
	await budget.database.close();
}

test('Plan, the lists and the charts add up to the transactions after any actions, and no kept read is stale', async () => {
	const actions = fc.array(action, { minLength: 10, maxLength: 30 });
	await fc.assert(fc.asyncProperty(actions, totalsAgree), { seed: 27, numRuns: 40 });
}, 60_000);
