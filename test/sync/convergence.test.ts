import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { moveBudget, openMonth, removeBudget, setBudget } from '@/db/budget-lines';
import { deleteExpense, readExpenses, saveExpense, setArchived } from '@/db/expenses';
import { saveSalary } from '@/db/month-plans';
import { selectRows } from '@/db/rows';
import { saveTransactions, setTransactionDeleted } from '@/db/transactions';
import { ENTITIES } from '@/domain/records';
import { API } from '@/domain/sync-contract';

import { DAY, MINUTE, onEachEngine, SARA } from '../../server/__tests__/harness';
import { byId, expenseOf, signedInPhone, spendingOf } from './phone';

const START = Date.UTC(2027, 0, 15);
const SKEWS = [0, 3 * DAY, -40 * DAY];

/** Each gives nothing, or notes in `log` what it created or deleted. */
const EDITS = {
	addExpense: (writer, { month, amount }) =>
		saveExpense(writer, expenseOf(`Expense ${amount}`, { month, budget: amount })),
	async spend(writer, { expenseId, month, amount, log }) {
		const id = writer.newId();
		log.created.add(id);
		const occurredAt = `${month}-05T10:00:00`;
		await saveTransactions(writer, [spendingOf({ id, expenseId, amount, occurredAt })]);
	},
	reassign: (writer, { spent, expenseId }) =>
		spent && saveTransactions(writer, [{ ...spent, expenseId }]),
	deleteSpending: (writer, { spent, log }) =>
		spent && log.deleted.add(spent.id) && setTransactionDeleted(writer, spent.id, true),
	openMonth: (writer, { month }) => openMonth(writer, month),
	salary: (writer, { month, amount }) =>
		saveSalary(writer, { month, salaryAmount: amount, salaryDate: `${month}-27` }),
	budget: (writer, { expenseId, month, amount }) =>
		expenseId && setBudget(writer, expenseId, month, amount),
	move: (writer, { expenseId, month, amount }) =>
		moveBudget(writer, { month, from: null, to: expenseId, amount }),
	removeBudget: (writer, { expenseId, month }) =>
		expenseId && removeBudget(writer, expenseId, month),
	archive: (writer, { expenseId, amount }) =>
		expenseId && setArchived(writer, expenseId, amount % 2 === 0),
	deleteExpense: (writer, { expenseId }) => expenseId && deleteExpense(writer, expenseId),
};

const step = fc.record({
	device: fc.nat(SKEWS.length - 1),
	edit: fc.constantFrom(...Object.keys(EDITS), 'addExpense', 'spend', 'spend', 'budget'),
	month: fc.constantFrom('2026-12', '2027-01', '2027-02', '2027-03'),
	amount: fc.integer({ min: 1, max: 100_000 }),
	sync: fc.constantFrom('no', 'no', 'first', 'meanwhile'),
	fault: fc.constantFrom(
		null,
		null,
		null,
		{ kind: 'offline' },
		{ kind: 'fail', path: API.pull },
		{ kind: 'lose-reply', path: API.push },
		{ kind: 'lose-reply', path: API.pull }
	),
});

function edit(phone, { edit: name, month, amount }, log) {
	const pick = (rows) => rows[amount % rows.length];
	return phone.database.write(async (writer) => {
		const expenseId = pick(await readExpenses(writer.sql))?.id ?? null;
		const spent = pick(
			(await selectRows(writer.sql, 'transaction')).filter((row) => !row.deleted)
		);
		await EDITS[name](writer, { expenseId, spent, month, amount, log });
	});
}

onEachEngine('three phones with skewed clocks and a bad network', (start) => {
	for (const seed of [1, 2, 3, 4]) {
		test(`end equal, with nothing lost or doubled (seed ${seed})`, async (t) => {
			const server = await start(t);
			let now = START;
			const phones = [];
			for (const skew of SKEWS)
				phones.push(await signedInPhone(t, server, SARA, () => new Date(now + skew)));

			const log = { created: new Set(), deleted: new Set() };
			let failures = 0;
			const survive = (error) => (assert.equal(error.code, 'offline'), failures++);
			for (const next of fc.sample(step, { seed, numRuns: 250, unbiased: true })) {
				now += MINUTE;
				const phone = phones[next.device];
				server.setFault(next.fault);
				const syncing = next.sync === 'no' ? null : phone.sync().catch(survive);
				await (next.sync === 'first' ? syncing : new Promise(setImmediate));
				await edit(phone, next, log);
				await syncing;
			}
			server.setFault(null);
			for (const phone of [...phones, ...phones]) await phone.sync();

			const stored = [];
			for (const entity of ENTITIES) stored.push(byId(await server.rowsOf(SARA, entity)));
			for (const phone of phones) {
				assert.deepEqual(await phone.everything(), stored);
				assert.equal((await phone.queue()).pending, 0);
			}
			const spending = await phones[0].rows('transaction');
			assert.deepEqual(new Set(spending.map((row) => row.id)), log.created);
			assert.ok(spending.every((row) => !row.deleted || log.deleted.has(row.id)));
			const slots = (await phones[0].rows('budgetLine')).map(
				(row) => row.expenseId + row.month
			);
			assert.equal(new Set(slots).size, slots.length);
			assert.ok(failures > 10 && spending.length > 20 && slots.length > 20);
		});
	}
});
