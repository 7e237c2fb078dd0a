import assert from 'node:assert/strict';
import { test } from 'node:test';

import { API } from '../../src/domain/sync-contract';
import { clientAddress } from '../http/client-address';
import {
	DAY,
	MINUTE,
	OMAR,
	onEachEngine,
	outcome,
	post,
	SARA,
	times,
	travel,
	tryPassword,
} from './harness';

const LIMITED = '429 rate_limited';
const askForCode = async (server, email, headers) =>
	outcome(await post(server, API.requestCode, { email }, headers));
const via = (forwarded) => ({ 'X-Forwarded-For': forwarded });

onEachEngine('rate limits', (start) => {
	test('an email gets ten password tries in 15 minutes, registered or not', async (t) => {
		const server = await start(t);
		await server.signIn(SARA, 'correct horse');
		for (const email of [SARA, OMAR]) {
			const outcomes = await Promise.all(
				times(12, () => tryPassword(server, email, 'guess'))
			);
			assert.equal(outcomes.filter((result) => result === LIMITED).length, 2);
		}
		travel(t, 5 * MINUTE);
		const reply = await post(server, API.password, { email: SARA, password: 'correct horse' });
		assert.equal(outcome(reply), LIMITED);
		const wait = Number(reply.headers.get('Retry-After'));
		assert.ok(wait > 0 && wait <= 600);
		assert.equal((await server.signIn(SARA)).email, SARA);
		travel(t, wait * 1000);
		assert.equal(await tryPassword(server, SARA, 'correct horse'), '200');
	});

	test('an email gets five codes in 15 minutes and fifteen in a day', async (t) => {
		const server = await start(t);
		for (const total of [5, 10, 15, 15]) {
			await Promise.all(times(7, () => askForCode(server, SARA)));
			assert.equal(server.mailbox.messages.length, total);
			travel(t, 15 * MINUTE);
		}
		travel(t, DAY);
		assert.equal(await askForCode(server, SARA), '204');
	});

	for (const [trustedProxies, expected] of [
		[0, LIMITED],
		[1, '204'],
	]) {
		test(`behind ${trustedProxies} proxies, another forwarded address gets ${expected}`, async (t) => {
			const server = await start(t, { trustedProxies });
			await Promise.all(times(30, () => askForCode(server, SARA, via('192.0.2.1'))));
			assert.equal(await askForCode(server, OMAR, via('192.0.2.9, 192.0.2.1')), LIMITED);
			assert.equal(await askForCode(server, OMAR, via('192.0.2.2')), expected);
		});
	}
});

test('one subscriber is one address, however it is written', () => {
	const read = (forwarded, proxies = 1) =>
		clientAddress(
			{
				req: { header: () => forwarded },
				env: { incoming: { socket: { remoteAddress: '::ffff:127.0.0.1' } } },
			},
			proxies
		);
	assert.equal(read(undefined), '127.0.0.1');
	assert.equal(read('192.0.2.1:4711'), '192.0.2.1');
	assert.equal(read('192.0.2.9, 192.0.2.1, 192.0.2.2', 2), '192.0.2.1');
	assert.equal(read('2001:db8::1'), read('[2001:0DB8:0:0:a:b:c:d]:4711'));
	assert.notEqual(read('2001:db8::1'), read('2001:db8::1:0:0:0:1'));
});
