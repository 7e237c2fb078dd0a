import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { API } from '../../src/domain/sync-contract';
import { signInByEmail, startMailbox } from '../../test/support/test-server';
import { openDatabase } from '../db/open';
import {
	administer,
	defer,
	device,
	freshPostgres,
	idsOf,
	needsPostgres,
	outcome,
	post,
	runCommand,
	SARA,
	scratchDir,
	spend,
	spends,
	times,
	tryPassword,
} from './harness';

async function startInstances(t, count, env) {
	const mailbox = await startMailbox();
	defer(t, mailbox.close);
	const settings = { ...env, SMTP_URL: mailbox.url, MAIL_FROM: 'Planner <planner@example.com>' };
	return Promise.all(
		times(count, async () => {
			const command = runCommand(t, settings);
			return { ...command, url: await command.address(), codeFor: mailbox.codeFor };
		})
	);
}

async function survivesKills(t, env) {
	const BATCH = 100;
	const acknowledged = [];
	let [server] = await startInstances(t, 1, env);
	const session = await signInByEmail(server, SARA);

	for (const lag of [0, 3, 11]) {
		const phone = device(server, session);
		const killAt = acknowledged.length + 5 * BATCH;
		const pushUntilKilled = async (writer) => {
			for (let batch = 0; ; batch++) {
				const ops = spends(`${lag}-${writer}-${batch}`, BATCH);
				assert.equal(outcome(await phone.push(...ops)), '200');
				acknowledged.push(...idsOf(ops));
				if (acknowledged.length === killAt) sleep(lag).then(() => server.stop('SIGKILL'));
			}
		};
		await Promise.all(times(3, (writer) => assert.rejects(pushUntilKilled(writer), TypeError)));

		[server] = await startInstances(t, 1, env);
		const stored = new Set(idsOf((await device(server, session).pullAll()).changes));
		assert.deepEqual(
			acknowledged.filter((id) => !stored.has(id)),
			[]
		);
		assert.equal(stored.size % BATCH, 0);
	}
}

test('SIGKILL mid-push loses no acknowledged op and halves no push, on SQLite', (t) =>
	survivesKills(t, { DATA_DIR: scratchDir(t) }));

describe('on PostgreSQL', needsPostgres, () => {
	const onFreshDatabase = async (t) => ({ DATABASE_URL: await freshPostgres(t) });

	test('SIGKILL mid-push loses no acknowledged op and halves no push', async (t) =>
		survivesKills(t, await onFreshDatabase(t)));

	test('instances can all start at once on an empty database', async (t) => {
		for (let round = 0; round < 3; round++) {
			const url = await freshPostgres(t);
			for (const db of await Promise.all(times(6, () => openDatabase(url)))) {
				assert.deepEqual(await db.selectFrom('records').selectAll().execute(), []);
				await db.destroy();
			}
		}
	});

	test('a device that pulls while two instances take pushes skips no change', async (t) => {
		const instances = await startInstances(t, 2, await onFreshDatabase(t));
		const session = await signInByEmail(instances[0], SARA);
		const via = (turn) => device(instances[turn % 2], session);

		const latest = new Map();
		let writing = true;
		const writers = Promise.all(
			times(6, async (writer) => {
				for (let batch = 0; batch < 20; batch++) {
					const own = spends(`${writer}-${batch}`, writer % 3 ? 1 : 80);
					const shared = spend('shared', { updatedAt: batch * 10 + writer });
					assert.equal(outcome(await via(writer).push(...own, shared)), '200');
					for (const op of own) latest.set(op.row.id, op);
				}
			})
		).finally(() => (writing = false));

		const seen = new Map();
		for (let turn = 0, since = 0, last = false; !last; turn++) {
			last = !writing;
			const { changes, cursor } = await via(turn).pullAll(since);
			for (const change of changes) seen.set(change.row.id, change);
			since = cursor;
		}
		await writers;
		assert.deepEqual(seen, latest.set('shared', spend('shared', { updatedAt: 195 })));
	});

	test('two instances share codes and rate limits', async (t) => {
		const instances = await startInstances(t, 2, await onFreshDatabase(t));
		await post(instances[0], API.requestCode, { email: SARA });
		const body = { email: SARA, code: await instances[0].codeFor(SARA) };
		const uses = await Promise.all(
			instances.map((server) => post(server, API.verifyCode, body))
		);
		assert.deepEqual(uses.map(outcome).sort(), ['200', '401 wrong_code']);

		const tries = await Promise.all(
			times(12, (turn) => tryPassword(instances[turn % 2], SARA, 'x'))
		);
		assert.equal(tries.filter((result) => result === '429 rate_limited').length, 2);
	});

	test('an instance outlives the loss of its connections', async (t) => {
		const env = await onFreshDatabase(t);
		const [server] = await startInstances(t, 1, env);
		const phone = device(server, await signInByEmail(server, SARA));
		const pushes = Promise.all(times(12, (batch) => phone.push(...spends(batch, 300))));
		await administer(
			`select pg_terminate_backend(pid, 5000) from pg_stat_activity
			where datname = '${new URL(env.DATABASE_URL).pathname.slice(1)}'`
		);
		await pushes;
		assert.equal(outcome(await phone.push(spend('after'))), '200');
	});
});
