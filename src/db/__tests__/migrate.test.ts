import { expect, test } from 'bun:test';
import { readFileSync } from 'node:fs';

import { scratchFiles } from '../../../test/fixtures/scratch-files';
import { bunConnection } from '../../../test/support/bun-connection';
import { migrations } from '../../../test/support/open-database';
import { Database } from '../database';

const newFile = scratchFiles();
const open = (connection, scripts) =>
	Database.open(connection, scripts, { now: () => new Date(), newId: () => crypto.randomUUID() });
const DOUBLE = 'UPDATE month_plans SET salary_amount = salary_amount * 2;';

async function expectRefusedUnchanged(file, scripts, kind) {
	const before = readFileSync(file);
	await expect(open(bunConnection(file), scripts)).rejects.toMatchObject({ kind });
	expect(readFileSync(file).equals(before)).toBe(true);
}

test('a new script runs once, however often the file is opened', async () => {
	const file = newFile('format-1');
	await (await open(bunConnection(file), [...migrations, DOUBLE])).close();
	const connection = bunConnection(file);
	await open(connection, [...migrations, DOUBLE]);
	expect(await connection.query('select min(salary_amount) from month_plans', [])).toEqual([
		[2_400_000],
	]);
});

test('a script that fails undoes itself and those before it', async () => {
	const broken = 'DROP TABLE transactions; ALTER TABLE missing ADD COLUMN note;';
	await expectRefusedUnchanged(newFile('format-1'), [...migrations, DOUBLE, broken], 'failed');
});

test('a file from a newer release is left as it is', async () => {
	const file = newFile('format-1');
	await (await open(bunConnection(file), [...migrations, DOUBLE])).close();
	await expectRefusedUnchanged(file, migrations, 'newer');
});

test('a file that has lost its version number is not taken for a new one', async () => {
	const file = newFile('format-1');
	await bunConnection(file).exec('PRAGMA user_version = 0');
	await expectRefusedUnchanged(file, migrations, 'failed');
});

test('the app bundles every script in drizzle/, in order', () => {
	const source = readFileSync('src/db/migration-scripts.ts', 'utf8');
	const paths = new Map(
		[...source.matchAll(/import (\w+) from '\.\.\/\.\.\/(.+)'/g)].map(([, name, path]) => [
			name,
			path,
		])
	);
	const listed = source.match(/= \[([^\]]*)\]/)[1].match(/\w+/g);
	expect(listed.map((name) => readFileSync(paths.get(name), 'utf8'))).toEqual(migrations);
});
