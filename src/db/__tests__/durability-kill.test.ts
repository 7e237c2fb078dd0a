import { expect, test } from 'bun:test';
import { existsSync } from 'node:fs';

import fc from 'fast-check';

import { scratchFiles } from '../../../test/fixtures/scratch-files';
import { bunConnection } from '../../../test/support/bun-connection';
import { openDatabase } from '../../../test/support/open-database';

const newFile = scratchFiles();

/** Gives the last action that the process acknowledged. */
async function writeUntilKilled(file, delay) {
	const child = Bun.spawn([process.execPath, 'test/fixtures/endless-writer.ts', file]);
	let output = '';
	for await (const chunk of child.stdout) {
		if (output === '') setTimeout(() => child.kill('SIGKILL'), delay);
		output += Buffer.from(chunk).toString();
	}
	await child.exited;
	expect(child.signalCode).toBe('SIGKILL');
	return Number(output.trim().split('\n').at(-1));
}

test('50 kills lose no acknowledged action and leave none half done', async () => {
	const file = newFile();
	let killedMidWrite = 0;
	for (const delay of fc.sample(fc.noBias(fc.nat(40)), { seed: 5, numRuns: 50 })) {
		const acknowledged = await writeUntilKilled(file, delay);
		if (existsSync(`${file}-journal`)) killedMidWrite++;

		const connection = bunConnection(file);
		const database = await openDatabase(connection);
		const ask = (statement) => connection.query(statement, []);
		expect(await ask('PRAGMA integrity_check')).toEqual([['ok']]);
		// The kill may fall between a commit and its acknowledgement.
		const [[last]] = await ask('select salary_amount from month_plans');
		expect([acknowledged, acknowledged + 1]).toContain(last);
		const actions = Array.from({ length: last }, (_, index) => index + 1);
		expect((await ask('select id + 0 from expenses order by 1')).flat()).toEqual(actions);
		expect((await ask('select planned_amount from budget_lines order by 1')).flat()).toEqual(
			actions
		);
		expect(await ask('select expense_id + 0, count(*) from transactions group by 1')).toEqual(
			actions.map((action) => [action, 20])
		);
		expect(await ask('select expense_id + 0 from merchant_rules')).toEqual([[last]]);
		expect(await ask('select * from pending_ops')).toEqual([]);
		await database.close();
	}
	expect(killedMidWrite).toBeGreaterThan(10);
}, 300_000);
