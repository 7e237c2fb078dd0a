import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deleteExpense } from '@/db/expenses';
import { requeueRefused } from '@/db/pending-ops';
import { readAccount } from '@/db/sync-state';
import { countTransactions } from '@/db/transaction-lists';
import { saveTransactions } from '@/db/transactions';
import { API, MAX_PUSH_OPS, PULL_PAGE_SIZE } from '@/domain/sync-contract';
import { AccountGone } from '@/services/sync/exchange';

import { DAY, OMAR, onEachEngine, SARA, times } from '../../server/__tests__/harness';
import { answering, guestPhone, signedInPhone, spendingOf } from './phone';

const EMPTY = { pending: 0, refused: 0 };
const rename = (phone, id, name) =>
	phone.database.write((writer) => writer.patch('expense', [id], { name }));
const namesOf = (rows) => rows.map((row) => row.name).sort();

onEachEngine('an exchange', (start) => {
	test('a guest queues nothing', async (t) => {
		const guest = await guestPhone(t, await start(t));
		await guest.spend({ expenseId: await guest.addExpense('Rent') });
		assert.deepEqual(await guest.queue(), EMPTY);
	});

	test('more than a push and more than a page reach another phone', async (t) => {
		const server = await start(t);
		const [one, other] = [await signedInPhone(t, server), await signedInPhone(t, server)];
		const many = times(PULL_PAGE_SIZE + MAX_PUSH_OPS, (index) => spendingOf({ amount: index }));
		await one.database.write((writer) => saveTransactions(writer, many));
		await one.sync();
		await other.sync();
		assert.equal((await other.rows('transaction')).length, many.length);
		assert.deepEqual(await other.everything(), await one.everything());
		assert.deepEqual(
			await (await signedInPhone(t, server)).everything(),
			await one.everything()
		);
	});

	for (const fault of [
		{ kind: 'offline' },
		{ kind: 'fail', status: 502 },
		{ kind: 'lose-reply' },
	]) {
		test(`the queue outlasts "${fault.kind}"`, async (t) => {
			const server = await start(t);
			const phone = await signedInPhone(t, server);
			await phone.spend();
			server.setFault(fault);
			await assert.rejects(phone.sync(), { code: 'offline' });
			assert.equal((await phone.queue()).pending, 1);
			server.setFault(null);
			await phone.sync();
			assert.deepEqual(await phone.queue(), EMPTY);
			assert.deepEqual(
				await server.rowsOf(SARA, 'transaction'),
				await phone.rows('transaction')
			);
		});
	}

	test('an edit made during a push is sent too', async (t) => {
		const server = await start(t);
		const phone = await signedInPhone(t, server);
		const id = await phone.addExpense('Rent');
		phone.during('push', () => rename(phone, id, 'Flat'));
		await phone.sync();
		assert.deepEqual(namesOf(await server.rowsOf(SARA, 'expense')), ['Flat']);
	});

	test('an edit made during a pull is not overwritten by it', async (t) => {
		const phone = await signedInPhone(t, await start(t));
		const id = await phone.addExpense('Rent');
		phone.during('pull', () => rename(phone, id, 'Flat'));
		await phone.sync();
		assert.deepEqual(namesOf(await phone.rows('expense')), ['Flat']);
		assert.equal((await phone.queue()).pending, 1);
	});

	test('a slow clock still replaces the row that it has seen', async (t) => {
		const server = await start(t);
		const exact = await signedInPhone(t, server);
		const id = await exact.addExpense('Rent');
		await exact.sync();
		const slow = await signedInPhone(t, server, SARA, () => new Date(Date.now() - DAY));
		await rename(slow, id, 'Flat');
		await slow.sync();
		await exact.sync();
		assert.deepEqual(namesOf(await exact.rows('expense')), ['Flat']);
	});

	test('a refused op is kept and counted, and the rest go through', async (t) => {
		const server = await start(t);
		const phone = await signedInPhone(t, server);
		const { push } = phone.api;
		const withNewField = (op) => ({ ...op, row: { ...op.row, colour: 'red' } });
		phone.api.push = (ops) =>
			push(ops.map((op) => (op.row.name === 'Odd' ? withNewField(op) : op)));
		await phone.addExpense('Odd');
		await phone.addExpense('Rent');
		await phone.sync();
		assert.deepEqual(await phone.queue(), { pending: 1, refused: 1 });
		assert.deepEqual(namesOf(await server.rowsOf(SARA, 'expense')), ['Rent']);

		phone.api.push = push;
		await phone.database.write(requeueRefused);
		await phone.sync();
		assert.deepEqual(await phone.queue(), EMPTY);
		assert.deepEqual(namesOf(await server.rowsOf(SARA, 'expense')), ['Odd', 'Rent']);
	});

	test('a push that a proxy finds too large is split', async (t) => {
		const server = await start(t);
		const phone = await signedInPhone(t, server);
		for (const amount of [1, 2, 3, 4]) await phone.spend({ amount });
		server.setFault({ kind: 'fail', status: 413, path: API.push, times: 3 });
		await phone.sync();
		assert.deepEqual(await phone.queue(), { pending: 1, refused: 1 });
		assert.equal((await server.rowsOf(SARA, 'transaction')).length, 3);
	});

	test('a reply never lands in an erased database', async (t) => {
		const server = await start(t);
		const phone = await signedInPhone(t, server);
		await phone.addExpense('Rent');
		phone.during('pull', () => phone.database.erase());
		await assert.rejects(phone.sync(), AccountGone);
		assert.deepEqual((await phone.everything()).flat(), []);
		assert.equal(await phone.database.read(readAccount), null);
	});

	for (const call of ['push', 'pull']) {
		test(`a reply to a ${call} never lands in another account`, async (t) => {
			const server = await start(t);
			const phone = await signedInPhone(t, server);
			await phone.addExpense('Rent');
			phone.during(call, async () => {
				await phone.signIn(OMAR, answering('discard'));
				await phone.addExpense('Car');
			});
			await assert.rejects(phone.sync(), AccountGone);
			await phone.sync();
			assert.deepEqual(namesOf(await phone.rows('expense')), ['Car']);
			assert.deepEqual(namesOf(await server.rowsOf(OMAR, 'expense')), ['Car']);
			assert.deepEqual(namesOf(await server.rowsOf(SARA, 'expense')), ['Rent']);
		});
	}

	test('spending on an expense that another phone deleted ends unassigned', async (t) => {
		const server = await start(t);
		const one = await signedInPhone(t, server);
		const expenseId = await one.addExpense('Groceries');
		await one.sync();
		const other = await signedInPhone(t, server);
		await one.database.write((writer) => deleteExpense(writer, expenseId));
		await other.spend({ expenseId });
		for (const phone of [one, other, one]) await phone.sync();
		for (const phone of [one, other]) {
			const unassigned = (db) => countTransactions(db, { expenseId: null });
			assert.equal(await phone.database.read(unassigned), 1);
		}
	});
});
