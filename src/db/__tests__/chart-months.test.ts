import { expect, test } from 'bun:test';

import { actualOf } from '@/domain/charts';
import { summariseMonth } from '@/domain/month-summary';

import { bunConnection } from '../../../test/support/bun-connection';
import { openDatabase } from '../../../test/support/open-database';
import { readChartMonths } from '../chart-months';
import { deleteExpense, saveExpense } from '../expenses';
import { saveSalary } from '../month-plans';
import { readMonth } from '../month-records';
import { saveTransactions } from '../transactions';

test('every month of the chart has the totals that Plan shows', async () => {
	const database = await openDatabase(bunConnection(), () => new Date(2027, 0, 6));
	await database.write(async (writer) => {
		const add = (name, month, budget) =>
			saveExpense(writer, { name, type: 'recurring', recurring: true, month, budget });
		const rent = await add('Rent', '2026-09', 300_000);
		const gym = await add('Gym', '2026-10', 20_000);
		await saveSalary(writer, {
			month: '2026-10',
			salaryAmount: 900_000,
			salaryDate: '2026-10-27',
		});
		const paid = (expenseId, amount, day, deleted = false) => ({
			expenseId,
			amount,
			deleted,
			merchant: '',
			occurredAt: `${day}T00:00:00`,
			timeKnown: false,
			source: 'manual',
			parsedConfidence: null,
		});
		await saveTransactions(writer, [
			paid(rent, 111, '2026-07-31'),
			paid(rent, 300_000, '2026-10-01'),
			paid(gym, 20_000, '2026-10-31'),
			paid(null, 550, '2026-10-15'),
			paid(null, 999, '2026-10-15', true),
			paid(rent, -4000, '2026-12-02'),
		]);
		await deleteExpense(writer, gym);
	});

	const months = await database.read((db) => readChartMonths(db, '2027-01', 6, '2027-01'));
	const totals = months.map((month) => [
		month.month,
		month.salary,
		month.planned,
		actualOf(month),
	]);
	expect(totals).toEqual([
		['2026-08', null, 0, 0],
		['2026-09', null, 300_000, 0],
		['2026-10', 900_000, 300_000, 320_550],
		['2026-11', null, 300_000, 0],
		['2026-12', null, 300_000, -4000],
		['2027-01', null, 300_000, 0],
	]);
	for (const [month, ...figures] of totals) {
		const plan = summariseMonth(
			await database.read((db) => readMonth(db, month, '2027-01')),
			'2027-01-06',
			80
		);
		expect(figures).toEqual([plan.plan?.salaryAmount ?? null, plan.planned, plan.actual]);
	}
});
