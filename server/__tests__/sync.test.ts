import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import { sql } from 'kysely';

import { MAX_AMOUNT } from '../../src/domain/money';
import { ENTITIES, supersedes } from '../../src/domain/records';
import { API, MAX_BODY_BYTES, MAX_PUSH_OPS, PULL_PAGE_SIZE } from '../../src/domain/sync-contract';
import {
	call,
	device,
	idsOf,
	MINUTE,
	OMAR,
	onEachEngine,
	outcome,
	SARA,
	signedIn,
	spend,
	spends,
	travel,
} from './harness';

const ONE_OF_EACH = Object.entries({
	user: { currency: 'SAR', salaryDay: 27, warnThresholdPct: 80, createdAt: 1 },
	monthPlan: { month: '2026-05', salaryAmount: MAX_AMOUNT, salaryDate: '2026-05-27' },
	expense: {
		name: `بقالة 🛒 '); drop table records; --`,
		type: 'recurring',
		recurring: true,
		notes: 'two\nlines \\u0000 "$1" ?',
		archived: false,
		icon: 'cart',
	},
	budgetLine: {
		expenseId: 'e',
		month: '2026-05',
		plannedAmount: 0,
		movedAmount: -5,
		origin: 'edited',
	},
	transaction: spend('me', { amount: -MAX_AMOUNT }).row,
	merchantRule: { merchantKey: 'fresh mart', expenseId: 'e' },
	goal: {
		expenseId: 'e',
		monthlyTarget: 50_000,
		horizonMonths: 60,
		scenarios: [400, 700, 1000],
		status: 'active',
		createdAt: 1,
	},
	contribution: { goalId: 'g', amount: 1, date: '2026-05-01' },
	entitlement: { tier: 'bundle', expiresAt: null, lastCheckedAt: 8.64e15 },
}).map(([entity, row]) => ({ entity, row: { id: 'me', updatedAt: 1, deleted: false, ...row } }));

onEachEngine('sync', (start) => {
	test('every entity comes back as it was sent, even when they share an id', async (t) => {
		const phone = await signedIn(await start(t));
		assert.deepEqual(
			ONE_OF_EACH.map(({ entity }) => entity),
			ENTITIES
		);
		assert.deepEqual((await phone.push(...ONE_OF_EACH)).body, { refused: [] });
		assert.deepEqual((await phone.pullAll()).changes, ONE_OF_EACH);
	});

	test('an op with raw text is refused and not stored, and its neighbours are', async (t) => {
		const server = await start(t);
		const phone = await signedIn(server);
		const reply = await phone.push(
			spend('a'),
			spend('b', { rawText: 'Purchase SAR 125.50' }),
			spend('c', { amount: 1.5 }),
			spend('d\0'),
			spend('e')
		);
		assert.deepEqual(reply.body.refused, [
			{ index: 1, reason: 'unknown_field' },
			{ index: 2, reason: 'invalid_value', field: 'amount' },
			{ index: 3, reason: 'invalid_value', field: 'id' },
		]);
		assert.deepEqual(await server.changesOf(SARA), [spend('a'), spend('e')]);
		assert.equal(outcome(await phone.push()), '200');
	});

	test('a push whose reply was lost can be repeated without a second change', async (t) => {
		const server = await start(t);
		const phone = await signedIn(server);
		server.setFault({ kind: 'lose-reply', times: 1 });
		await assert.rejects(phone.push(spend('a')));
		const { changes, cursor } = await phone.pullAll();
		assert.deepEqual(changes, [spend('a')]);
		await phone.push(spend('a'));
		assert.deepEqual((await phone.pull(cursor)).body, { changes: [], cursor, more: false });
	});

	test('a device whose op loses is sent the winner, though its cursor is past it', async (t) => {
		const phone = await signedIn(await start(t));
		const deletion = spend('a', { updatedAt: 2000, deleted: true });
		await phone.push(deletion);
		const { cursor } = await phone.pullAll();
		await phone.push(spend('a', { updatedAt: 1999 }));
		assert.deepEqual((await phone.pullAll(cursor)).changes, [deletion]);
	});

	test('an edit made long ago and pushed late still reaches other devices', async (t) => {
		const phone = await signedIn(await start(t));
		await phone.push(spend('new', { updatedAt: Date.now() }));
		const { cursor } = await phone.pullAll();
		await phone.push(spend('old', { updatedAt: 1 }));
		assert.deepEqual(idsOf((await phone.pullAll(cursor)).changes), ['old']);
	});

	test('any order and batching of edits leaves the same winner', async (t) => {
		const phone = await signedIn(await start(t));
		const edit = fc.record({ updatedAt: fc.nat(2), amount: fc.nat(3), deleted: fc.boolean() });
		const batches = fc.array(fc.array(edit, { minLength: 1, maxLength: 4 }), {
			minLength: 1,
			maxLength: 4,
		});
		let run = 0;
		let since = 0;
		const property = fc.asyncProperty(batches, async (edits) => {
			const id = `row-${run++}`;
			const pushes = edits.map((batch) => batch.map((fields) => spend(id, fields)));
			await Promise.all(pushes.map((ops) => phone.push(...ops)));
			const best = pushes.flat().reduce((a, b) => (supersedes(b.row, a.row) ? b : a));
			const { changes, cursor } = await phone.pullAll(since);
			since = cursor;
			assert.deepEqual(changes, [best]);
		});
		await fc.assert(property, { seed: 1, numRuns: 40 });
	});

	test('a push that fails at its last step stores nothing, and logs no data', async (t) => {
		const server = await start(t);
		const phone = await signedIn(server);
		const logged = t.mock.method(console, 'error', () => {});
		await sql`alter table accounts add column jam integer check (stamp = 0)`.execute(server.db);
		assert.equal(outcome(await phone.push(spend('a'), spend('b'))), '500 server_error');
		assert.deepEqual(await server.changesOf(SARA), []);
		const log = JSON.stringify(logged.mock.calls.map((entry) => entry.arguments));
		assert.match(log, /POST \/sync\/push failed/);
		assert.doesNotMatch(log, /Fresh Mart|12550|sara@/);
	});

	test('pages miss nothing when a row changes between them', async (t) => {
		const phone = await signedIn(await start(t));
		const ops = spends('t', PULL_PAGE_SIZE + 1);
		for (let from = 0; from < ops.length; from += MAX_PUSH_OPS) {
			await phone.push(...ops.slice(from, from + MAX_PUSH_OPS));
		}
		const first = (await phone.pull()).body;
		assert.deepEqual([first.changes, first.more], [ops.slice(0, PULL_PAGE_SIZE), true]);
		const edit = spend('t-0', { updatedAt: 2000 });
		await phone.push(edit);
		const second = (await phone.pull(first.cursor)).body;
		assert.deepEqual([second.changes, second.more], [[ops.at(-1), edit], false]);
	});

	test('changes made after a backup is restored pass cursors from before', async (t) => {
		const server = await start(t);
		const phone = await signedIn(server);
		await phone.push(...spends('lost', 20));
		const { cursor } = await phone.pullAll();
		await server.db.deleteFrom('records').execute();
		await server.db.updateTable('accounts').set({ stamp: 0 }).execute();
		travel(t, MINUTE);
		await phone.push(spend('after'));
		assert.deepEqual(idsOf((await phone.pullAll(cursor)).changes), ['after']);
	});

	test('users who send the same ids neither see nor change one another', async (t) => {
		const server = await start(t);
		const session = await server.signIn(SARA);
		const [sara, omar] = [device(server, session), await signedIn(server, OMAR)];
		const his = [spend('a', { updatedAt: 9000, deleted: true }), spend('b', { updatedAt: 1 })];
		await sara.push(spend('a'), spend('b'), spend('c'));
		const reply = await omar.push(...his, spend('c', { userId: session.accountId }));
		assert.deepEqual(reply.body.refused, [{ index: 2, reason: 'unknown_field' }]);
		assert.deepEqual((await sara.pullAll()).changes, [spend('a'), spend('b'), spend('c')]);
		assert.deepEqual((await omar.pullAll()).changes, his);
	});

	test('malformed and oversized requests are refused whole', async (t) => {
		const server = await start(t);
		const { token } = await server.signIn(SARA);
		const phone = device(server, { token });
		const send = async (body, headers) =>
			outcome(await call(server, 'POST', API.push, { token, body, headers }));

		for (const body of ['{"ops":[', 'null', { ops: {} }, { ops: [spend('a')], rawText: 'x' }]) {
			assert.equal(await send(body), '400 bad_request');
		}
		assert.equal(await send({ ops: [] }, { 'Content-Type': 'text/plain' }), '400 bad_request');
		assert.equal(outcome(await phone.pull('2026-05-03')), '400 bad_request');
		assert.equal(await send({ ops: spends('t', MAX_PUSH_OPS + 1) }), '413 too_large');
		assert.equal(await send({ ops: ['x'.repeat(MAX_BODY_BYTES)] }), '413 too_large');
		assert.deepEqual(await server.changesOf(SARA), []);
	});
});
