import { expect, test } from 'bun:test';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { purchases } from '../../../test/fixtures/purchases';
import { scratchFiles } from '../../../test/fixtures/scratch-files';
import { bunConnection } from '../../../test/support/bun-connection';
import { openDatabase } from '../../../test/support/open-database';
import { saveTransactions } from '../transactions';
import { readUser, saveSettings } from '../users';

const newFile = scratchFiles();
const TRACES = /zanzibar|corner grocer|fixture@example/i;

async function filled(wrap = (connection) => connection) {
	const file = newFile('format-1');
	const connection = bunConnection(file);
	const database = await openDatabase(wrap(connection));
	await database.write((writer) => saveTransactions(writer, purchases(2000, 'Zanzibar', 'e1')));
	// Rows that are already gone would otherwise linger in free pages.
	await connection.exec('DELETE FROM transactions WHERE amount > 1000');
	const bytes = () => readFileSync(file, 'latin1');
	expect(TRACES.test(bytes())).toBe(true);
	return { file, connection, database, bytes };
}

test('erasing empties every table and leaves no trace in the file or beside it', async () => {
	const { file, connection, database, bytes } = await filled();
	await database.erase();

	const ask = (statement) => connection.query(statement, []);
	for (const [table] of await ask("select name from sqlite_schema where type = 'table'"))
		expect(await ask(`select * from ${table}`)).toEqual([]);
	expect(await ask('PRAGMA freelist_count')).toEqual([[0]]);
	expect(TRACES.test(bytes())).toBe(false);
	expect(readdirSync(dirname(file))).toEqual(['budget.db']);
});

test('no trace is left even when the file cannot be rewritten', async () => {
	const { database, bytes } = await filled((connection) => ({
		...connection,
		exec: (script) =>
			script === 'VACUUM'
				? Promise.reject(new Error('database or disk is full'))
				: connection.exec(script),
	}));
	await database.erase();
	expect(TRACES.test(bytes())).toBe(false);
});

test('what follows an erase is a guest, whose writes are never queued', async () => {
	const { connection, database } = await filled();
	await database.erase();
	expect(await database.read(readUser)).toBeNull();
	await database.write((writer) => saveSettings(writer, { salaryDay: 1 }));
	expect(await database.read(readUser)).toMatchObject({ salaryDay: 1, warnThresholdPct: 80 });
	expect(await connection.query('select * from pending_ops', [])).toEqual([]);
});
