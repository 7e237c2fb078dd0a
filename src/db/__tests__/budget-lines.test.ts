import { beforeEach, describe, expect, test } from 'bun:test';

import { setArchived } from '@/db/expenses';
import { findRow } from '@/db/rows';
import { budgetLineId, supersedes } from '@/domain/records';

import { openBudget } from './budget';

let budget;
beforeEach(async () => {
	budget = await openBudget('2027-01-15');
	await budget.expense('food', 1000);
});
const line = (id, month) => budget.read(findRow, 'budgetLine', budgetLineId(id, month));

describe('recurring copies', () => {
	test('the flag decides, not the type', async () => {
		await budget.expense('sofa', 300, { type: 'setup' });
		await budget.expense('gym', 200, { recurring: false });
		expect(await budget.plan('2027-02')).toEqual({ food: 1000, sofa: 300 });
	});

	test('cross skipped months and the year end, and never go backwards', async () => {
		budget.today = '2028-02-03';
		await budget.open('2028-02');
		await budget.open('2026-12');
		expect(await budget.plan('2028-02')).toEqual({ food: 1000 });
		expect(await line('food', '2027-06')).toBeNull();
		expect(await budget.plan('2026-12')).toEqual({});
	});

	test('reading writes nothing; saving a transaction opens the month', async () => {
		budget.today = '2027-02-02';
		expect(await budget.plan('2027-02')).toEqual({ food: 1000 });
		expect(await line('food', '2027-02')).toBeNull();
		await budget.spend(null, 5);
		expect(await line('food', '2027-02')).toMatchObject({ plannedAmount: 1000 });
	});

	test('opening a month again changes nothing', async () => {
		await budget.open('2027-02');
		const first = await line('food', '2027-02');
		await budget.open('2027-02');
		expect(await line('food', '2027-02')).toEqual(first);
	});

	test('a future copy follows edits until it is edited itself', async () => {
		await budget.open('2027-02');
		await budget.open('2027-03');
		await budget.set('food', '2027-01', 1200);
		expect(await budget.plan('2027-03')).toEqual({ food: 1200 });
		await budget.set('food', '2027-02', 700);
		await budget.set('food', '2027-01', 1500);
		expect(await budget.plan('2027-02')).toEqual({ food: 700 });
		expect(await budget.plan('2027-03')).toEqual({ food: 700 });
	});

	test('a month that has begun keeps its copy when an earlier one is edited', async () => {
		budget.today = '2027-02-02';
		await budget.open('2027-02');
		await budget.set('food', '2027-01', 1200);
		expect(await budget.plan('2027-02')).toEqual({ food: 1000 });
	});

	test('a removed line stays removed, and later months copy the one before it', async () => {
		await budget.set('food', '2027-02', 700);
		await budget.remove('food', '2027-02');
		await budget.open('2027-02');
		expect(await budget.plan('2027-02')).toEqual({});
		expect(await budget.plan('2027-03')).toEqual({ food: 1000 });
		await budget.set('food', '2027-02', 700);
		expect(await budget.plan('2027-02')).toEqual({ food: 700 });
	});

	test('archiving withdraws future copies and keeps this month; unarchiving restores them', async () => {
		await budget.open('2027-02');
		await budget.write(setArchived, 'food', true);
		expect(await budget.plan('2027-01')).toEqual({ food: 1000 });
		expect(await budget.plan('2027-02')).toEqual({});
		await budget.write(setArchived, 'food', false);
		expect(await budget.plan('2027-02')).toEqual({ food: 1000 });
	});

	test('a copy loses to an edit made long before it', async () => {
		await budget.open('2027-02');
		const copy = await line('food', '2027-02');
		const edit = { ...copy, origin: 'edited', updatedAt: Date.UTC(2020, 0) };
		expect(supersedes(edit, copy)).toBe(true);
	});
});

describe('moving budget', () => {
	beforeEach(() => budget.expense('fun', 500));

	test('changes this month only, whether or not the next is already open', async () => {
		await budget.open('2027-02');
		await budget.move('fun', 'food', 200);
		await budget.move(null, 'food', 50);
		expect(await budget.plan('2027-01')).toEqual({ food: 1250, fun: 300 });
		expect(await budget.plan('2027-02')).toEqual({ food: 1000, fun: 500 });
		budget.today = '2027-03-01';
		expect(await budget.plan('2027-03')).toEqual({ food: 1000, fun: 500 });
	});

	test('the reverse move undoes it', async () => {
		await budget.move('fun', 'food', 500);
		await budget.move('food', 'fun', 500);
		expect(await budget.row('food')).toMatchObject({ planned: 1000, moved: 0 });
		expect(await budget.row('fun')).toMatchObject({ planned: 500, moved: 0 });
	});

	test('a move into an expense with no budget is not copied, and its undo leaves no row', async () => {
		await budget.remove('fun', '2027-01');
		await budget.move('food', 'fun', 200);
		expect(await budget.plan('2027-02')).toEqual({ food: 1000 });
		await budget.move('fun', 'food', 200);
		expect(await budget.plan('2027-01')).toEqual({ food: 1000 });
	});

	test('renaming an expense does not make a move permanent', async () => {
		await budget.move('fun', 'food', 200);
		await budget.expense('food', 1200, { name: 'Groceries' });
		expect(await budget.plan('2027-02')).toEqual({ food: 1000, fun: 500 });
	});

	test('moving more than there is changes nothing', async () => {
		await expect(budget.move('fun', 'food', 501)).rejects.toThrow();
		expect(await budget.plan('2027-01')).toEqual({ food: 1000, fun: 500 });
	});
});
