import assert from 'node:assert/strict';
import { test } from 'node:test';

import { removeBudget } from '@/db/budget-lines';
import { saveSalary } from '@/db/month-plans';
import { becomeGuest, readAccount } from '@/db/sync-state';
import { setTransactionDeleted } from '@/db/transactions';
import { readUser, saveSettings } from '@/db/users';
import { API } from '@/domain/sync-contract';

import { OMAR, onEachEngine, SARA } from '../../server/__tests__/harness';
import { answering, guestPhone, MONTH, signedInPhone } from './phone';

const set = (phone, settings) => phone.database.write((writer) => saveSettings(writer, settings));
const earn = (phone, salaryAmount) =>
	phone.database.write((writer) =>
		saveSalary(writer, { month: MONTH, salaryAmount, salaryDate: `${MONTH}-27` })
	);
const valuesOf = async (phone, entity, field) =>
	(await phone.rows(entity)).map((row) => row[field]).sort();
const subscribe = (phone) =>
	phone.database.write((writer) =>
		writer.save('entitlement', [
			{ id: 'me', tier: 'bundle', expiresAt: null, lastCheckedAt: 1 },
		])
	);

onEachEngine('joining an account', (start) => {
	test("onboarding's settings start a new account and yield to an existing one", async (t) => {
		const server = await start(t);
		const unasked = { localData: assert.fail };
		for (const currency of ['AED', 'USD']) {
			const phone = await guestPhone(t, server);
			await phone.signIn(SARA, answering(null, { ...unasked, firstSettings: { currency } }));
			await phone.sync();
			assert.equal((await phone.database.read(readUser)).currency, 'AED');
		}
	});

	test('a merge unifies twins, keeps all spending and lets the account win clashes', async (t) => {
		const server = await start(t);
		const first = await signedInPhone(t, server);
		const groceries = await first.addExpense('Groceries', { budget: 1 });
		await first.spend({ expenseId: groceries, amount: 1 });
		await earn(first, 1);
		await set(first, { salaryDay: 1 });
		await first.sync();

		const guest = await guestPhone(t, server);
		await set(guest, { salaryDay: 2 });
		await earn(guest, 2);
		const twin = await guest.addExpense('GROCERIES', { budget: 2 });
		await guest.addExpense('GROCERIES', { id: twin, month: '2026-12', budget: 3 });
		await guest.addExpense('Groceries', { type: 'one_time', budget: 4 });
		await guest.spend({ expenseId: twin, amount: 2, merchant: 'Corner Bakery' });
		const goal = { monthlyTarget: 1, horizonMonths: 1, scenarios: [1, 2, 3], createdAt: 1 };
		await guest.database.write((writer) =>
			writer.save('goal', [{ ...goal, id: 'goal', expenseId: twin, status: 'active' }])
		);
		await guest.signIn();
		await guest.sync();
		await first.sync();

		assert.deepEqual(await first.everything(), await guest.everything());
		assert.deepEqual(await valuesOf(first, 'expense', 'type'), ['one_time', 'recurring']);
		assert.deepEqual(await valuesOf(first, 'budgetLine', 'plannedAmount'), [1, 3, 4]);
		assert.deepEqual(await valuesOf(first, 'monthPlan', 'salaryAmount'), [1]);
		assert.deepEqual(await valuesOf(first, 'user', 'salaryDay'), [1]);
		for (const entity of ['transaction', 'merchantRule'])
			assert.deepEqual(await valuesOf(first, entity, 'expenseId'), [groceries, groceries]);
		assert.deepEqual(await valuesOf(first, 'goal', 'expenseId'), [groceries]);
		assert.doesNotMatch(JSON.stringify(await server.changesOf(SARA)), new RegExp(twin));
	});

	test('two local expenses of one name do not collapse into one budget', async (t) => {
		const server = await start(t);
		const first = await signedInPhone(t, server);
		await first.addExpense('Car');
		await first.sync();
		const guest = await guestPhone(t, server);
		await guest.addExpense('Car');
		await guest.addExpense('Car');
		await guest.signIn();
		assert.equal((await guest.rows('budgetLine')).length, 2);
	});

	test('deleted spending is not uploaded, and a removed line stays removed', async (t) => {
		const server = await start(t);
		const guest = await guestPhone(t, server);
		const id = await guest.addExpense('Gym');
		await guest.spend();
		const [spent] = await guest.rows('transaction');
		await guest.database.write((writer) => setTransactionDeleted(writer, spent.id, true));
		await guest.database.write((writer) => removeBudget(writer, id, MONTH));
		await guest.signIn();
		await guest.sync();
		assert.deepEqual(await server.rowsOf(SARA, 'transaction'), []);
		assert.equal((await server.rowsOf(SARA, 'budgetLine'))[0].deleted, true);
	});

	test('Discard uploads none of the budget', async (t) => {
		const server = await start(t);
		const guest = await guestPhone(t, server);
		await guest.spend({ expenseId: await guest.addExpense('Rent') });
		await guest.signIn(SARA, answering('discard'));
		await guest.sync();
		const stored = (await server.changesOf(SARA)).map((op) => op.entity);
		assert.deepEqual(stored, ['user']);
		assert.equal((await guest.everything()).flat().length, 1);
	});

	test('backing out, or a failed download, changes and uploads nothing', async (t) => {
		const server = await start(t, { liftRateLimits: true });
		await signedInPhone(t, server);
		const guest = await guestPhone(t, server);
		await set(guest, { currency: 'USD' });
		await guest.addExpense('Rent');
		const before = await guest.everything();
		const acceptCurrency = t.mock.fn(async () => false);
		server.calls.length = 0;

		for (const questions of [
			answering(null),
			answering('merge', { acceptCurrency }),
			answering('discard', { stillWanted: () => false }),
		])
			assert.equal(await guest.signIn(SARA, questions), false);
		server.setFault({ kind: 'offline', path: API.pull });
		await assert.rejects(guest.signIn(SARA, answering('discard')), { code: 'offline' });

		assert.deepEqual(acceptCurrency.mock.calls[0].arguments, [
			{ local: 'USD', account: 'SAR' },
		]);
		assert.deepEqual(await guest.everything(), before);
		assert.equal(await guest.database.read(readAccount), null);
		assert.ok(!server.calls.includes(`POST ${API.push}`));
	});

	test('another account gets the budget but never the subscription', async (t) => {
		const server = await start(t);
		const phone = await signedInPhone(t, server);
		await phone.addExpense('Rent');
		await subscribe(phone);
		await phone.sync();
		await phone.signIn(OMAR);
		await phone.sync();
		assert.equal((await server.rowsOf(OMAR, 'expense')).length, 1);
		assert.deepEqual(await server.rowsOf(OMAR, 'entitlement'), []);
		assert.deepEqual(await phone.rows('entitlement'), []);
	});

	test('becoming a guest keeps the budget and drops the queue and subscription', async (t) => {
		const phone = await signedInPhone(t, await start(t));
		await phone.addExpense('Rent');
		await subscribe(phone);
		await phone.database.write(becomeGuest);
		await phone.addExpense('Car');
		assert.deepEqual(await valuesOf(phone, 'expense', 'name'), ['Car', 'Rent']);
		assert.deepEqual(await phone.rows('entitlement'), []);
		assert.equal((await phone.queue()).pending, 0);
	});
});
