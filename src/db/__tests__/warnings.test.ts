import { expect, test } from 'bun:test';

import { bestSource, budgetSources, shortfall, suggestedAmount } from '@/domain/adjust';
import { concerns, dailyAllowance } from '@/domain/attention';
import { statusOf } from '@/domain/month-summary';

import { openBudget } from './budget';

const kinds = async (budget) => concerns(await budget.summary()).map(({ kind }) => kind);

test('rent on the 1st needs no attention; what does is listed worst first', async () => {
	const budget = await openBudget('2027-01-01');
	await budget.salary(1_000_000);
	for (const name of ['rent', 'food', 'fun']) await budget.expense(name, 100_000);
	await budget.spend('rent', 100_000);
	expect(await kinds(budget)).toEqual([]);
	await budget.spend(null, 500);
	await budget.spend('food', 80_000);
	await budget.spend('fun', 100_001);
	expect(await kinds(budget)).toEqual(['exceeded', 'approaching', 'unassigned']);
	await budget.salary(200_000);
	expect((await kinds(budget))[0]).toBe('pastSalary');
});

test('fast spending is flagged before the threshold, and the suggested move clears it', async () => {
	const budget = await openBudget('2027-01-10');
	await budget.salary(1_000_000);
	await budget.expense('food', 100_000);
	await budget.expense('car', 200_000, { type: 'loan' });
	for (const day of [1, 3, 5, 7, 9]) await budget.spend('food', 12_000, `2027-01-0${day}`);
	expect(await kinds(budget)).toEqual(['headingOver']);

	const summary = await budget.summary();
	const food = statusOf(summary, 'food');
	expect(food.state).toBe('ok');
	expect(dailyAllowance(food, summary)).toBe(1800);
	const need = shortfall(food, 80);
	const sources = budgetSources(summary, food);
	// The loan is not yet paid, so only the unplanned salary is offered.
	expect(sources).toEqual([{ row: null, available: 700_000, spare: 700_000 }]);
	await budget.move(null, 'food', suggestedAmount(need, bestSource(need, sources)));
	expect(await kinds(budget)).toEqual([]);
});
