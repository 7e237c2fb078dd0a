import { describe, expect, test } from 'bun:test';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { inspect } from 'node:util';

import { sql } from 'drizzle-orm';

import { purchases } from '../../../test/fixtures/purchases';
import { scratchFiles } from '../../../test/fixtures/scratch-files';
import { bunConnection } from '../../../test/support/bun-connection';
import { openDatabase } from '../../../test/support/open-database';
import { selectRows } from '../rows';
import { transactions } from '../schema';
import { saveTransactions } from '../transactions';

const newFile = scratchFiles();
const PAGE = 4096;
const failureOf = (work) =>
	work.then(
		() => expect.unreachable(),
		(error) => error
	);
const save = (database, rows) => database.write((writer) => saveTransactions(writer, rows));
const countSaved = (database) => database.read((db) => db.$count(transactions));

describe('a write', () => {
	test('resolves and is announced only once another connection can see it', async () => {
		const file = newFile();
		const database = await openDatabase(bunConnection(file));
		const other = bunConnection(file);
		const seen = [];
		database.onCommit(() => seen.push(other.query('select count(*) from transactions', [])));
		await save(database, purchases(2, 'Bakery'));
		expect(await Promise.all(seen)).toEqual([[[2]]]);
	});

	test('waits for the disk, under a rollback journal', async () => {
		const connection = bunConnection(newFile());
		await openDatabase(connection);
		const setting = async (name) => (await connection.query(`PRAGMA ${name}`, []))[0][0];
		expect(await setting('journal_mode')).toBe('delete');
		expect(await setting('synchronous')).toBe(3);
		expect(await setting('fullfsync')).toBe(1);
	});

	test('that fails takes neither of its neighbours with it', async () => {
		const database = await openDatabase(bunConnection());
		const refusal = new Error('refused');
		const outcomes = await Promise.allSettled([
			save(database, purchases(1, 'Before')),
			database.write(async (writer) => {
				await saveTransactions(writer, purchases(10, 'Undone'));
				throw refusal;
			}),
			save(database, purchases(1, 'After')),
		]);
		expect(outcomes.map(({ reason }) => reason)).toEqual([undefined, refusal, undefined]);
		expect(await countSaved(database)).toBe(2);
	});

	test('to a full disk says so, changes nothing, and works once there is room', async () => {
		const connection = bunConnection(newFile('format-1'));
		const database = await openDatabase(connection);
		let commits = 0;
		database.onCommit(() => commits++);
		await connection.exec('PRAGMA max_page_count = 1');
		expect(await failureOf(save(database, purchases(500, 'Bakery')))).toMatchObject({
			kind: 'full',
		});
		expect([await countSaved(database), commits]).toEqual([5, 0]);

		await connection.exec('PRAGMA max_page_count = 10000');
		await save(database, purchases(500, 'Bakery'));
		expect([await countSaved(database), commits]).toEqual([505, 1]);
	});
});

describe('no value reaches an error', () => {
	const SECRET = 'Zanzibar';
	const secretRow = { ...purchases(1, SECRET)[0], amount: 7_654_321 };
	test.each([
		['a refused write', 'PRAGMA query_only = ON', (database) => save(database, [secretRow])],
		[
			"SQLite's own message",
			'',
			(database) => database.read((db) => db.all(sql`select json_extract('{}', ${SECRET})`)),
		],
		[
			'a failed read',
			'DROP TABLE transactions',
			(database) =>
				database.read((db) => selectRows(db, 'transaction', sql`merchant = ${SECRET}`)),
		],
		[
			'a row that breaks the rules',
			'',
			(database) =>
				save(database, [
					{ ...secretRow, source: SECRET, occurredAt: SECRET, amount: 7_654_321.5 },
				]),
		],
		[
			'stored text that cannot be parsed',
			`UPDATE goals SET scenarios = '${SECRET}'`,
			(database) => database.read((db) => selectRows(db, 'goal')),
		],
	])('from %s', async (_name, sabotage, work) => {
		const connection = bunConnection(newFile('format-1'));
		const database = await openDatabase(connection);
		if (sabotage) await connection.exec(sabotage);
		const error = await failureOf(work(database));
		expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(/zanzibar|7654321/i);
	});
});

describe('a damaged file', () => {
	const overwrite = (file, start, length) =>
		writeFileSync(file, readFileSync(file).fill(0xa5, start, start + length));
	async function ledger() {
		const file = newFile('format-1');
		const connection = bunConnection(file);
		const database = await openDatabase(connection);
		await save(database, [
			...purchases(500, 'A'),
			...purchases(1, 'Middle'),
			...purchases(500, 'B'),
		]);
		const [[root]] = await connection.query(
			"select rootpage from sqlite_schema where name = 'transactions'",
			[]
		);
		await database.close();
		return { file, root };
	}

	test.each([
		['header', ({ file }) => overwrite(file, 0, 100)],
		['schema', ({ file }) => overwrite(file, 100, PAGE - 100)],
		['table root', ({ file, root }) => overwrite(file, (root - 1) * PAGE, PAGE)],
		['end', ({ file }) => truncateSync(file, readFileSync(file).length - PAGE)],
	])('is refused and left as it is, when the harm is to its %s', async (_name, harm) => {
		const made = await ledger();
		harm(made);
		const before = readFileSync(made.file);
		expect(await failureOf(openDatabase(bunConnection(made.file)))).toMatchObject({
			kind: 'damaged',
		});
		expect(readFileSync(made.file).equals(before)).toBe(true);
	});

	test('is not read through at opening: harm deep inside fails the read that meets it', async () => {
		const { file } = await ledger();
		const at = readFileSync(file).indexOf('Middle2027');
		overwrite(file, at - (at % PAGE), PAGE);
		const database = await openDatabase(bunConnection(file));
		const failure = await failureOf(database.read((db) => selectRows(db, 'transaction')));
		expect(failure).toMatchObject({ kind: 'damaged' });
	});
});
