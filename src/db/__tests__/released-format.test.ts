import { describe, expect, test } from 'bun:test';
import { readFileSync } from 'node:fs';

import { scratchFiles } from '../../../test/fixtures/scratch-files';
import { bunConnection } from '../../../test/support/bun-connection';
import { migrations, openDatabase } from '../../../test/support/open-database';
import { selectRows } from '../rows';
import { pendingOps } from '../schema';
import { readAccount } from '../sync-state';
import { countTransactions } from '../transaction-lists';

const newFile = scratchFiles();
const schemaOf = (connection) =>
	connection.query('select sql from sqlite_schema order by name', []);

// One for each migration, so that adding a migration without its fixture fails here.
describe.each(migrations.map((_, index) => `format-${index + 1}`))('%s', (format) => {
	test('has a row in every table', async () => {
		const connection = bunConnection(newFile(format));
		const tables = await connection.query(
			"select name from sqlite_schema where type = 'table'",
			[]
		);
		for (const [table] of tables)
			expect(await connection.query(`select 1 from ${table} limit 1`, [])).toEqual([[1]]);
	});

	test('opens and reads back what was written', async () => {
		const { rows, account, queue } = JSON.parse(
			readFileSync(`test/fixtures/${format}.json`, 'utf8')
		);
		const database = await openDatabase(bunConnection(newFile(format)));
		await database.read(async (db) => {
			for (const [entity, written] of Object.entries(rows))
				expect(await selectRows(db, entity)).toMatchObject(written);
			expect(await readAccount(db)).toMatchObject(account);
			expect(await db.select().from(pendingOps)).toMatchObject(queue);
			// Search depends on a column that was derived when the row was written.
			expect(await countTransactions(db, { month: '2027-01', search: 'صيدليه' })).toBe(1);
		});
	});

	test('ends with the schema of a new install, so no released script has changed', async () => {
		const [upgraded, fresh] = [bunConnection(newFile(format)), bunConnection()];
		await openDatabase(upgraded);
		await openDatabase(fresh);
		expect(await schemaOf(upgraded)).toEqual(await schemaOf(fresh));
	});
});
