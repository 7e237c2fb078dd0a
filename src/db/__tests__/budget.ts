import { randomUUID } from 'node:crypto';

import { moveBudget, openMonth, removeBudget, setBudget } from '@/db/budget-lines';
import { saveExpense } from '@/db/expenses';
import { saveSalary } from '@/db/month-plans';
import { readMonth } from '@/db/month-records';
import { readTransactionPage } from '@/db/transaction-lists';
import { saveTransactions } from '@/db/transactions';
import { monthOf, toDate } from '@/domain/calendar';
import { statusOf, summariseMonth } from '@/domain/month-summary';

import { bunConnection } from '../../../test/support/bun-connection';
import { openDatabase } from '../../../test/support/open-database';

export const purchase = (expenseId, amount, day, fields = {}) => ({
	id: randomUUID(),
	expenseId,
	amount,
	merchant: '',
	occurredAt: `${day}T12:00:00`,
	timeKnown: true,
	source: 'manual',
	parsedConfidence: null,
	...fields,
});

/** An empty budget in real SQLite, on a day that the test can change. An expense's id is its name. */
export async function openBudget(today = '2027-01-15') {
	const connection = bunConnection();
	const database = await openDatabase(connection, () => toDate(budget.today));
	const write = (action, ...args) => database.write((writer) => action(writer, ...args));
	const read = (query, ...args) => database.read((db) => query(db, ...args));
	const budget = {
		today,
		connection,
		database,
		write,
		read,
		salary: (salaryAmount, month = monthOf(budget.today)) =>
			write(saveSalary, { month, salaryAmount, salaryDate: `${month}-27` }),
		expense: (name, amount, fields = {}) =>
			write(saveExpense, {
				id: name,
				name,
				type: 'recurring',
				recurring: true,
				month: monthOf(budget.today),
				budget: amount,
				...fields,
			}),
		async spend(expenseId, amount, day = budget.today, fields = {}) {
			const row = purchase(expenseId, amount, day, fields);
			await write(saveTransactions, [row]);
			return row;
		},
		open: (month) => write(openMonth, month),
		set: (id, month, amount) => write(setBudget, id, month, amount),
		remove: (id, month) => write(removeBudget, id, month),
		move: (from, to, amount, month = monthOf(budget.today)) =>
			write(moveBudget, { month, from, to, amount }),
		list: (filter = {}, limit = 1000, after) => read(readTransactionPage, filter, limit, after),
		summary: async (month = monthOf(budget.today)) =>
			summariseMonth(await read(readMonth, month, monthOf(budget.today)), budget.today, 80),
		row: async (id, month) => statusOf(await budget.summary(month), id),
		/** Each listed expense's budget. */
		plan: async (month) =>
			Object.fromEntries(
				(await budget.summary(month)).rows.map((row) => [row.expense.id, row.planned])
			),
	};
	return budget;
}
