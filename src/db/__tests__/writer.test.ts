import { beforeEach, expect, test } from 'bun:test';

import { readRules } from '@/db/merchant-rules';
import { findRow } from '@/db/rows';
import { pendingOps, syncState } from '@/db/schema';
import { saveTransactions } from '@/db/transactions';
import { readUser, saveSettings } from '@/db/users';
import { MAX_AMOUNT } from '@/domain/money';

import { openBudget, purchase } from './budget';

let budget;
beforeEach(async () => {
	budget = await openBudget();
	await budget.expense('food', 1000);
});
const queue = () => budget.read((db) => db.select().from(pendingOps));
const signIn = () =>
	budget.write(({ sql }) =>
		sql.insert(syncState).values({ accountId: 'a', email: 'a@example.com', cursor: 0 })
	);

test('a guest queues nothing', async () => {
	await budget.write(saveSettings, {});
	await budget.salary(5000);
	await budget.spend('food', 10, '2027-02-01', { merchant: 'Fresh Mart' });
	await budget.move(null, 'food', 5);
	expect(await queue()).toEqual([]);
});

test('an account queues each changed row once', async () => {
	await signIn();
	const row = await budget.spend('food', 10);
	await budget.write(saveTransactions, [{ ...row, amount: 11 }]);
	expect(await queue()).toEqual([{ entity: 'transaction', rowId: row.id, refusal: null }]);
});

test('a failed action leaves no row and no op, and spares the write behind it', async () => {
	await signIn();
	const failing = budget.write(async (writer) => {
		await saveTransactions(writer, [purchase('food', 10, '2027-02-01', { merchant: 'Shop' })]);
		throw new Error('interrupted');
	});
	const next = budget.salary(5000);
	await expect(failing).rejects.toThrow('interrupted');
	await next;
	expect(await budget.list()).toEqual([]);
	expect(await budget.read(readRules)).toEqual([]);
	expect(await queue()).toMatchObject([{ entity: 'monthPlan' }]);
});

test.each([
	{ amount: 1.5 },
	{ amount: MAX_AMOUNT + 1 },
	{ occurredAt: '2027-02-30T10:00:00' },
	{ merchant: 'x'.repeat(61) },
	{ rawText: 'a bank message' },
])('a batch with %j is refused whole', async (fault) => {
	const rows = [purchase(null, 1, budget.today), purchase(null, 1, budget.today, fault)];
	await expect(budget.write(saveTransactions, rows)).rejects.toThrow();
	expect(await budget.list()).toEqual([]);
});

test.each(['007', '1e3', 'null', '{"a":[1]}', "'); drop table expenses; --", '👨‍👩‍👧 بقالة'])(
	'the merchant %p comes back as it was saved',
	async (merchant) => {
		const row = await budget.spend('food', -MAX_AMOUNT, budget.today, { merchant });
		expect(await budget.list()).toMatchObject([row]);
	}
);

test('an edit outranks the row it replaces when the clock has gone back', async () => {
	const before = await budget.read(findRow, 'expense', 'food');
	budget.today = '2027-01-02';
	await budget.expense('food', 1000, { name: 'Groceries' });
	const after = await budget.read(findRow, 'expense', 'food');
	expect(after.updatedAt).toBeGreaterThan(before.updatedAt);
});

test('the latest assignment wins the rule; correcting an old amount teaches nothing', async () => {
	await budget.expense('home', 1000);
	const first = await budget.spend('food', 10, budget.today, { merchant: 'Fresh Mart' });
	await budget.spend('home', 10, budget.today, { merchant: 'FRESH MART' });
	await budget.spend(null, 10, budget.today, { merchant: 'Fresh Mart' });
	await budget.write(saveTransactions, [{ ...first, amount: 11 }]);
	expect(await budget.read(readRules)).toMatchObject([{ expenseId: 'home' }]);
});

test('settings start at SAR and 80%, and change one at a time', async () => {
	expect(await budget.read(readUser)).toBeNull();
	await budget.write(saveSettings, { salaryDay: 1 });
	expect(await budget.read(readUser)).toMatchObject({ currency: 'SAR', warnThresholdPct: 80 });
	await budget.write(saveSettings, { currency: 'AED' });
	expect(await budget.read(readUser)).toMatchObject({ currency: 'AED', salaryDay: 1 });
	await expect(budget.write(saveSettings, { salaryDay: 29 })).rejects.toThrow();
});
