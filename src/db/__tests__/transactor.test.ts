import { beforeEach, expect, spyOn, test } from 'bun:test';

import { readRules } from '@/db/merchant-rules';
import { saveTransactions } from '@/db/transactions';

import { openBudget, purchase } from './budget';

let budget;
beforeEach(async () => {
	budget = await openBudget();
	await budget.expense('food', 1000);
	await budget.spend('food', 10, '2027-01-02');
});
const fresh = (amount, merchant) => [
	{ ...purchase('food', amount, budget.today, { merchant }), id: undefined },
];

test('saving a new purchase and showing its month take one statement together', async () => {
	await budget.summary();
	await budget.read(readRules);
	const query = spyOn(budget.connection, 'query');
	const exec = spyOn(budget.connection, 'exec');
	await budget.write(saveTransactions, fresh(25, 'Fresh Mart'));
	expect((await budget.summary()).actual).toBe(35);
	expect(await budget.read(readRules)).toMatchObject([{ expenseId: 'food' }]);
	expect([query.mock.calls.length, exec.mock.calls.length]).toEqual([1, 0]);
});

test('that statement stores nothing if any of its tables refuses', async () => {
	for (const table of ['transactions', 'merchant_rules']) {
		await budget.summary();
		await budget.read(readRules);
		await budget.connection.exec(`
			drop trigger if exists refuse;
			create trigger refuse before insert on ${table} begin select raise(abort, 'no'); end`);
		await expect(budget.write(saveTransactions, fresh(25, 'Fresh Mart'))).rejects.toThrow();
		expect((await budget.summary()).actual).toBe(10);
		expect(await budget.read(readRules)).toEqual([]);
	}
});
