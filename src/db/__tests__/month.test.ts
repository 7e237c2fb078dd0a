import { beforeEach, describe, expect, test } from 'bun:test';

import { deleteExpense } from '@/db/expenses';
import { readRules } from '@/db/merchant-rules';
import { countTransactions } from '@/db/transaction-lists';
import { setTransactionDeleted } from '@/db/transactions';

import { openBudget } from './budget';

let budget;
beforeEach(async () => {
	budget = await openBudget('2027-01-15');
});

describe('totals', () => {
	test('remaining and the plan gap need this month’s salary; the last one is offered', async () => {
		await budget.salary(9000, '2026-10');
		await budget.expense('food', 1000);
		await budget.spend('food', 300);
		expect(await budget.summary()).toMatchObject({
			remaining: null,
			planGap: null,
			safeToSpend: null,
			earlierSalary: 9000,
		});
		await budget.salary(800);
		expect(await budget.summary()).toMatchObject({
			remaining: 500,
			planGap: -200,
			earlierSalary: null,
		});
	});

	test('unassigned spending counts, refunds reduce and deleted rows do not count', async () => {
		await budget.expense('food', 1000);
		await budget.spend('food', 100);
		await budget.spend('food', -250);
		await budget.spend(null, 40);
		const { id } = await budget.spend('food', 7);
		await budget.write(setTransactionDeleted, id, true);
		expect(await budget.summary()).toMatchObject({
			actual: -110,
			unassigned: { count: 1, amount: 40 },
			rows: [{ actual: -150, state: 'ok', aheadOfPace: false }],
		});
		await budget.write(setTransactionDeleted, id, false);
		expect((await budget.summary()).actual).toBe(-103);
	});

	test('the year’s last and first seconds fall in their own months', async () => {
		await budget.spend(null, 1, '', { occurredAt: '2026-12-31T23:59:59' });
		await budget.spend(null, 20, '', { occurredAt: '2027-01-01T00:00:00' });
		expect(await budget.summary('2026-12')).toMatchObject({ actual: 1, phase: 'past' });
		expect(await budget.summary('2027-01')).toMatchObject({ actual: 20, phase: 'current' });
	});

	test('a month lists what has a budget or spending in it', async () => {
		const earlier = { recurring: false, month: '2026-11' };
		await budget.expense('gift', 100, earlier);
		await budget.expense('trip', 100, earlier);
		await budget.spend('gift', 5);
		const { rows, idle } = await budget.summary();
		expect(rows).toMatchObject([{ budgeted: false, planned: 0, state: 'exceeded' }]);
		expect(idle).toMatchObject([{ expense: { id: 'trip' } }]);
	});

	test.each(['2026-12', '2027-02'])(
		'%s has no pace, forecast or daily allowance',
		async (month) => {
			await budget.salary(5000, month);
			await budget.expense('food', 1000, { month });
			await budget.spend('food', 850, `${month}-01`);
			expect(await budget.summary(month)).toMatchObject({
				rows: [{ state: 'approaching', aheadOfPace: false, forecast: null }],
				safeToSpend: null,
				projected: null,
			});
		}
	);

	test('deleting an expense unassigns its transactions and hides its lines and rules', async () => {
		await budget.expense('food', 1000);
		await budget.spend('food', 30, budget.today, { merchant: 'Fresh Mart' });
		await budget.spend('food', 12);
		const before = await budget.list();
		await budget.write(deleteExpense, 'food');
		expect(await budget.summary()).toMatchObject({
			rows: [],
			planned: 0,
			actual: 42,
			unassigned: { count: 2, amount: 42 },
		});
		expect(await budget.list({ expenseId: null })).toEqual(before);
		expect(await budget.read(countTransactions, { expenseId: null })).toBe(2);
		expect(await budget.read(readRules)).toEqual([]);
		expect(await budget.plan('2027-02')).toEqual({});
	});
});

describe('bills', () => {
	test('rent paid on the 1st keeps its state and pace, quietly, until it is exceeded', async () => {
		budget.today = '2027-01-01';
		await budget.expense('rent', 3000);
		await budget.spend('rent', 3000);
		expect(await budget.row('rent')).toMatchObject({
			state: 'approaching',
			aheadOfPace: true,
			bill: 'paid',
			quiet: true,
		});
		await budget.spend('rent', 1);
		expect(await budget.row('rent')).toMatchObject({ state: 'exceeded', quiet: false });
	});

	test.each([
		['loan', [], 'due'],
		['setup', [], 'due'],
		['one_time', [500], 'due'],
		['loan', [500, 500], 'paid'],
		['recurring', [], null],
		['unplanned', [899], null],
		['unplanned', [900], 'paid'],
		['recurring', [50, 900], null],
		['recurring', [900, 20, 20], 'paid'],
	])('without history, a %s expense paid %j of 1000 is %p', async (type, amounts, bill) => {
		await budget.expense('it', 1000, { type });
		for (const [index, amount] of amounts.entries())
			await budget.spend('it', amount, `2027-01-0${index + 1}`);
		expect((await budget.row('it')).bill).toBe(bill);
	});

	test('history decides: once a month is a bill, and often is not', async () => {
		await budget.expense('power', 500, { month: '2026-11' });
		await budget.expense('food', 1000, { month: '2026-11' });
		for (const month of ['2026-11', '2026-12']) {
			await budget.spend('power', 400, `${month}-26`);
			for (const day of [10, 17, 24]) await budget.spend('food', 300, `${month}-${day}`);
		}
		await budget.spend('food', 950);
		expect(await budget.row('food')).toMatchObject({ bill: null, quiet: false });
		expect(await budget.row('power')).toMatchObject({ bill: 'due', recentAverage: 400 });
		await budget.spend('power', 280);
		expect((await budget.row('power')).bill).toBe('paid');
		await budget.spend('power', -280);
		expect((await budget.row('power')).bill).toBe('due');
	});
});

describe('safe to spend', () => {
	test.each([
		['2027-02-01', 28],
		['2028-02-01', 29],
		['2027-04-01', 30],
		['2027-12-01', 31],
		['2027-12-31', 1],
	])('on %s the rest is shared over %i days', async (today, daysLeft) => {
		budget.today = today;
		await budget.salary(10_000);
		await budget.expense('car', 2000, { type: 'loan' });
		await budget.spend('car', 500);
		await budget.spend(null, 1000);
		expect((await budget.summary()).safeToSpend).toMatchObject({
			remaining: 8500,
			unpaidBills: [{ amount: 1500 }],
			daysLeft,
			perDay: Math.floor(7000 / daysLeft),
		});
	});

	test('is never negative', async () => {
		await budget.salary(1000);
		await budget.expense('car', 2000, { type: 'loan' });
		expect((await budget.summary()).safeToSpend.perDay).toBe(0);
	});
});
