import assert from 'node:assert/strict';
import { EventEmitter, on } from 'node:events';
import { test } from 'node:test';

import { API } from '@/domain/sync-contract';
import { retryDelay, SyncEngine } from '@/services/sync/engine';

import { defer, onEachEngine, SARA, serve } from '../../server/__tests__/harness';
import { signedInPhone } from './phone';

async function running(t, server, delayAfter = () => 5) {
	const phone = await signedInPhone(t, server);
	const reports = new EventEmitter();
	const statuses = on(reports, 'status');
	const report = (status) => status.busy || reports.emit('status', status.problem);
	const engine = new SyncEngine(phone.database, phone.api, report, delayAfter);
	defer(t, () => engine.stop());
	/** How the next run ends: its problem, or null. */
	const outcome = async () => (await statuses.next()).value[0];
	return { phone, engine, outcome };
}

test('retries wait longer each time, up to five minutes', (t) => {
	t.mock.method(Math, 'random', () => 0);
	assert.deepEqual([1, 2, 3, 9, 5000].map(retryDelay), [2000, 4000, 8000, 300_000, 300_000]);
});

onEachEngine('the engine', (start) => {
	test('sends an edit by itself, then pulls', async (t) => {
		const server = await start(t);
		const { phone, outcome } = await running(t, server);
		server.calls.length = 0;
		await phone.spend();
		assert.equal(await outcome(), null);
		assert.deepEqual(server.calls, [`POST ${API.push}`, `GET ${API.pull}`]);
	});

	test('backs off while the server fails, and recovers', async (t) => {
		const server = await start(t);
		const waits = [];
		const { phone, outcome } = await running(t, server, (failures) => waits.push(failures));
		server.setFault({ kind: 'fail', times: 2 });
		await phone.spend();
		const outcomes = [await outcome(), await outcome(), await outcome()];
		assert.deepEqual(outcomes, ['offline', 'offline', null]);
		assert.deepEqual(waits, [1, 2]);
		assert.equal((await server.rowsOf(SARA, 'transaction')).length, 1);
	});

	test('an edit made during the pull is sent without being asked', async (t) => {
		const server = await start(t);
		const { phone, engine, outcome } = await running(t, server, () => 60_000);
		server.setFault({ kind: 'offline', times: 1 });
		await engine.sync();
		phone.during('pull', () => phone.spend());
		await engine.sync();
		const outcomes = [await outcome(), await outcome(), await outcome()];
		assert.deepEqual(outcomes, ['offline', null, null]);
		assert.equal((await server.rowsOf(SARA, 'transaction')).length, 1);
	});

	test('an ended session keeps the queue for the next sign-in', async (t) => {
		const server = await start(t);
		const { phone, engine, outcome } = await running(t, server);
		await server.signIn(SARA, 'a new password');
		await phone.spend();
		assert.equal(await outcome(), 'expired');
		server.calls.length = 0;
		await engine.sync();
		assert.deepEqual(server.calls, []);

		await phone.signIn(SARA, {});
		await phone.sync();
		assert.equal((await server.rowsOf(SARA, 'transaction')).length, 1);
	});

	test("a proxy's own 401 does not end the session", async (t) => {
		const server = await start(t);
		const { engine, outcome } = await running(t, server);
		server.setFault({ kind: 'fail', status: 401, times: 1 });
		await engine.sync();
		assert.deepEqual([await outcome(), await outcome()], ['offline', null]);
	});

	test('makes no call once the device is erased', async (t) => {
		const server = await start(t);
		const { phone, engine } = await running(t, server);
		await phone.spend();
		await phone.database.erase();
		server.calls.length = 0;
		await phone.spend();
		await engine.sync();
		assert.deepEqual(server.calls, []);
	});
});

test('a server that never answers counts as no connection', async (t) => {
	const server = await serve(t);
	const phone = await signedInPhone(t, server);
	server.setFault({ kind: 'delay', ms: 60_000 });
	await assert.rejects(phone.sync(), { code: 'offline' });
});
