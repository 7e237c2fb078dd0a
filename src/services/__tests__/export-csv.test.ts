import { expect, test } from 'bun:test';
import { parse } from 'csv-parse/sync';

import { deleteExpense, saveExpense } from '@/db/expenses';
import { MAX_AMOUNT, readAmount } from '@/domain/money';

import { bunConnection } from '../../../test/support/bun-connection';
import { openDatabase } from '../../../test/support/open-database';
import { countExported, writeCsv } from '../export-csv';

const BASE = {
	updatedAt: 1,
	deleted: false,
	expenseId: null,
	amount: 100,
	merchant: '',
	occurredAt: '2027-01-05T18:30:00',
	timeKnown: true,
	source: 'paste',
	parsedConfidence: null,
};

/** The rows come out in the order given, where their times are equal. */
async function ledger(edits) {
	const database = await openDatabase(bunConnection());
	const rows = edits.map((edit, index) => ({ ...BASE, id: String(999_999 - index), ...edit }));
	await database.write((writer) => writer.accept('transaction', rows));
	return database;
}
const exported = (database, range = null) => database.read((db) => writeCsv(db, range, 'SAR'));
const readBack = async (database, range) =>
	parse(await exported(database, range), { bom: true, columns: true });

test('the file is UTF-8 with a mark, refunds are numbers, and a deleted expense is blank', async () => {
	const database = await ledger([
		{ expenseId: 'food', merchant: 'مخبز "الحي", الرياض', amount: -12_550 },
		{ expenseId: 'gone', timeKnown: false, source: 'manual' },
		{ deleted: true },
	]);
	await database.write(async (writer) => {
		const expense = { type: 'loan', recurring: false, month: '2027-01', budget: 0 };
		await saveExpense(writer, { ...expense, id: 'food', name: '=بقالة' });
		await deleteExpense(
			writer,
			await saveExpense(writer, { ...expense, id: 'gone', name: 'Gym' })
		);
	});
	expect((await exported(database)).split('\r\n')).toEqual([
		'\ufeffdate,time,amount,currency,merchant,expense,type,source',
		'2027-01-05,18:30:00,-125.5,SAR,"مخبز ""الحي"", الرياض","\'=بقالة",loan,paste',
		'2027-01-05,,1,SAR,,,,manual',
		'',
	]);
});

test('a merchant that looks like a formula stays text', async () => {
	const merchants = ['=1+1', '+966 Cafe', '-5', '@home', ' =1', '\t1', '=1\n+1', '＝1+1'];
	const rows = await readBack(await ledger(merchants.map((merchant) => ({ merchant }))));
	expect(rows.map((row) => row.merchant)).toEqual(merchants.map((merchant) => `'${merchant}`));
});

test('a range takes whole months and nothing beside them', async () => {
	const times = [
		'2027-02-01T00:00:00',
		'2027-01-31T23:59:59',
		'2026-11-01T00:00:00',
		'2026-10-31T23:59:59',
	];
	const database = await ledger(times.map((occurredAt) => ({ occurredAt })));
	const range = ['2026-11', '2026-12', '2027-01'];
	expect((await readBack(database, range)).map((row) => row.date)).toEqual([
		'2027-01-31',
		'2026-11-01',
	]);
	expect(await database.read((db) => countExported(db, range))).toBe(2);
	expect(await database.read((db) => countExported(db, null))).toBe(4);
});

test('100,000 transactions read back equal', async () => {
	const names = ['Fresh Mart', 'صيدلية الحي', 'Tea, "Toast" & Co', 'two\nlines', '🫖'];
	const rows = Array.from({ length: 100_000 }, (_, index) => ({
		amount: index === 0 ? MAX_AMOUNT : ((index * 7919) % 2_000_003) - 100_000,
		merchant: `${names[index % names.length]} ${index}`,
		// Seven share each time, so pages end among equals.
		occurredAt: new Date(Date.UTC(2027, 0, 1) - Math.floor(index / 7) * 7_200_000)
			.toISOString()
			.slice(0, 19),
	}));
	const read = (await readBack(await ledger(rows))).map((row) => ({
		amount: readAmount(row.amount).minor,
		merchant: row.merchant,
		occurredAt: `${row.date}T${row.time}`,
	}));
	expect(read).toEqual(rows);
}, 120_000);
