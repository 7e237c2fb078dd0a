import { saveExpense } from '@/db/expenses';
import { countOps } from '@/db/pending-ops';
import { selectRows } from '@/db/rows';
import { saveTransactions } from '@/db/transactions';
import { ENTITIES } from '@/domain/records';
import { accountApi } from '@/services/sync/api';
import { exchange } from '@/services/sync/exchange';
import { join } from '@/services/sync/join';

import { defer, SARA } from '../../server/__tests__/harness';
import { nodeConnection } from '../support/node-connection';
import { openDatabase } from '../support/open-database';

export const MONTH = '2027-01';

export const answering = (choice, more = {}) => ({
	localData: async () => choice,
	acceptCurrency: async () => true,
	stillWanted: () => true,
	...more,
});

export const byId = (rows) => [...rows].sort((one, other) => (one.id < other.id ? -1 : 1));

export const expenseOf = (name, fields = {}) => ({
	name,
	type: 'recurring',
	recurring: true,
	month: MONTH,
	budget: 100_000,
	...fields,
});

export const spendingOf = (fields = {}) => ({
	expenseId: null,
	amount: 12_550,
	merchant: 'Fresh Mart',
	occurredAt: `${MONTH}-05T10:15:00`,
	timeKnown: true,
	source: 'manual',
	parsedConfidence: null,
	...fields,
});

/** A guest's phone: the real data layer and sync code on a database of its own. */
export async function guestPhone(t, server, now?) {
	const database = await openDatabase(nodeConnection(), now);
	defer(t, () => database.close());
	const phone = {
		database,
		api: null,
		async signIn(email = SARA, questions = answering('merge')) {
			phone.api = accountApi(server.url, await server.signIn(email));
			return join(database, phone.api, questions);
		},
		sync: () => exchange(database, phone.api),
		queue: () => database.read(countOps),
		rows: async (entity) => byId(await database.read((db) => selectRows(db, entity))),
		everything: () => Promise.all(ENTITIES.map(phone.rows)),
		addExpense: (name, fields?) =>
			database.write((writer) => saveExpense(writer, expenseOf(name, fields))),
		spend: (fields?) =>
			database.write((writer) => saveTransactions(writer, [spendingOf(fields)])),
		/** Runs `meanwhile` once, after the server has answered `call` and before the phone hears. */
		during(call, meanwhile) {
			const real = phone.api[call];
			phone.api[call] = async (...args) => {
				phone.api[call] = real;
				const reply = await real(...args);
				await meanwhile();
				return reply;
			};
		},
	};
	return phone;
}

export async function signedInPhone(t, server, email = SARA, now?) {
	const phone = await guestPhone(t, server, now);
	await phone.signIn(email);
	await phone.sync();
	return phone;
}
