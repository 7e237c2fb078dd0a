import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sweepExpired } from '../db/sweep';
import { API, CODE_MINUTES, sessionSchema } from '../../src/domain/sync-contract';
import {
	call,
	DAY,
	device,
	MINUTE,
	OMAR,
	onEachEngine,
	outcome,
	post,
	SARA,
	signedIn,
	spend,
	times,
	travel,
	tryPassword,
} from './harness';

const PASSWORD = 'correct horse';

async function requestCode(server, email = SARA, language) {
	assert.equal(outcome(await post(server, API.requestCode, { email, language })), '204');
	return server.codeFor(email);
}
const tryCode = async (server, code, rest) =>
	outcome(await post(server, API.verifyCode, { email: SARA, code, ...rest }));
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const table = (server, name) => server.db.selectFrom(name).selectAll().execute();

onEachEngine('codes', (start) => {
	test('the first code creates the account, however the email is typed', async (t) => {
		const server = await start(t);
		await requestCode(server);
		assert.deepEqual(await table(server, 'accounts'), []);
		const first = sessionSchema.parse(await server.signIn(' Sara@Example.COM '));
		const second = await server.signIn(SARA);
		assert.deepEqual([first.email, first.accountId], [SARA, second.accountId]);
		assert.notEqual(first.token, second.token);
		assert.equal(outcome(await device(server, first).pull()), '200');
	});

	test('the email is in the language asked for', async (t) => {
		const server = await start(t);
		assert.equal(await tryCode(server, await requestCode(server, SARA, 'ar')), '200');
		assert.match(server.mailbox.messages[0].body, /أدخل هذا الرمز/);
	});

	test('a code works once, even when sent several times at once', async (t) => {
		const server = await start(t);
		const code = await requestCode(server);
		const outcomes = await Promise.all(times(4, () => tryCode(server, code)));
		assert.deepEqual(
			outcomes.filter((result) => result !== '200'),
			times(3, () => '401 wrong_code')
		);
	});

	test('a code allows five guesses, even when they come at once', async (t) => {
		const server = await start(t);
		for (const [misses, expected] of [
			[4, '200'],
			[5, '401 wrong_code'],
			[20, '401 wrong_code'],
		]) {
			const code = await requestCode(server);
			await Promise.all(times(misses, () => tryCode(server, otherThan(code))));
			assert.equal(await tryCode(server, code), expected);
		}
		assert.equal((await table(server, 'codes'))[0].guesses, 5);
	});

	test('a code is for one address, until it is replaced or expires', async (t) => {
		const server = await start(t);
		const replaced = await requestCode(server);
		const code = await requestCode(server);
		assert.equal(await tryCode(server, replaced), '401 wrong_code');
		assert.equal(await tryCode(server, code, { email: OMAR }), '401 wrong_code');
		travel(t, CODE_MINUTES * MINUTE);
		assert.equal(await tryCode(server, code), '401 wrong_code');
	});

	test('a new password that is too short does not spend the code', async (t) => {
		const server = await start(t);
		const code = await requestCode(server);
		assert.equal(await tryCode(server, code, { newPassword: 'short' }), '400 bad_request');
		assert.equal(await tryCode(server, code, { newPassword: PASSWORD }), '200');
	});

	test('a mail server that is down is reported', async (t) => {
		const server = await start(t);
		t.mock.method(console, 'error', () => {});
		await server.mailbox.close();
		assert.equal(
			outcome(await post(server, API.requestCode, { email: SARA })),
			'503 mail_failed'
		);
	});
});

onEachEngine('passwords', (start) => {
	test('a password works however its letters are composed, and outlives a code', async (t) => {
		const server = await start(t);
		await server.signIn(SARA, 'أهلاً café'.normalize('NFC'));
		await server.signIn(SARA);
		assert.equal(
			await tryPassword(server, 'SARA@example.com', 'أهلاً café'.normalize('NFD')),
			'200'
		);
	});

	test('wrong, unset and unregistered get one answer', async (t) => {
		const server = await start(t);
		await server.signIn(SARA, PASSWORD);
		await server.signIn(OMAR);
		for (const email of [SARA, OMAR, 'nobody@example.com']) {
			assert.equal(await tryPassword(server, email, 'guess'), '401 wrong_credentials');
		}
	});

	test("a new password ends the old one and the account's other sessions", async (t) => {
		const server = await start(t);
		const [old, omar] = [await signedIn(server, SARA, PASSWORD), await signedIn(server, OMAR)];
		const current = await signedIn(server, SARA, 'another one');
		assert.equal(outcome(await old.pull()), '401 unauthorized');
		assert.equal(outcome(await current.pull()), '200');
		assert.equal(outcome(await omar.pull()), '200');
		assert.equal(await tryPassword(server, SARA, PASSWORD), '401 wrong_credentials');
		assert.equal(await tryPassword(server, SARA, 'another one'), '200');
	});

	test('sign-ins that overlap a reset leave no session of the old password', async (t) => {
		const server = await start(t, { liftRateLimits: true });
		await server.signIn(SARA, PASSWORD);
		const signInUntilRefused = async () => {
			while ((await tryPassword(server, SARA, PASSWORD)) === '200');
		};
		await Promise.all([...times(3, signInUntilRefused), server.signIn(SARA, 'another one')]);
		assert.equal((await table(server, 'tokens')).length, 1);
	});

	test('no secret is stored as it was sent', async (t) => {
		const server = await start(t);
		const { token } = await server.signIn(SARA, PASSWORD);
		await requestCode(server);
		assert.match(
			(await table(server, 'accounts'))[0].passwordHash,
			/^\$argon2id\$v=19\$m=19456,t=2,/
		);
		assert.match((await table(server, 'codes'))[0].hash, /^\$argon2id\$/);
		const [{ hash }] = await table(server, 'tokens');
		assert.notEqual(hash, token);
		assert.equal(outcome(await device(server, { token: hash }).pull()), '401 unauthorized');
	});
});

onEachEngine('sessions', (start) => {
	test('every private call needs a live token', async (t) => {
		const server = await start(t);
		const [session, other] = [await server.signIn(SARA), await signedIn(server)];
		assert.equal(outcome(await device(server, session).signOut()), '204');
		for (const token of [undefined, 'made-up', session.token]) {
			for (const attempt of ['pull', 'push', 'signOut', 'deleteAccount']) {
				assert.equal(
					outcome(await device(server, { token })[attempt]()),
					'401 unauthorized'
				);
			}
		}
		assert.equal(outcome(await other.pull()), '200');
		assert.deepEqual((await call(server, 'GET', API.health)).body, { status: 'ok' });
	});

	test('a token ends after 90 days without use, and expired rows are swept', async (t) => {
		const server = await start(t);
		const [used, idle] = [await signedIn(server), await signedIn(server)];
		await requestCode(server);
		travel(t, 89 * DAY);
		await used.pull();
		travel(t, DAY);
		assert.equal(outcome(await idle.pull()), '401 unauthorized');
		await sweepExpired(server.db);
		assert.equal(outcome(await used.pull()), '200');
		assert.equal((await table(server, 'tokens')).length, 1);
		assert.deepEqual(
			[await table(server, 'codes'), await table(server, 'rateLimits')],
			[[], []]
		);
	});

	test('deleting an account leaves nothing of it, even with pushes in flight', async (t) => {
		const server = await start(t);
		const omar = await signedIn(server, OMAR);
		await omar.push(spend('a'));
		const everything = () =>
			Promise.all(
				['accounts', 'tokens', 'codes', 'records'].map((name) => table(server, name))
			);
		const before = await everything();

		const [phone, tablet] = [await signedIn(server, SARA, PASSWORD), await signedIn(server)];
		await phone.push(spend('a'));
		await requestCode(server);
		const pushUntilRefused = async (index) => {
			for (let count = 0; ; count++) {
				const result = outcome(await tablet.push(spend(`${index}-${count}`)));
				if (result !== '200') return assert.equal(result, '401 unauthorized');
			}
		};
		const [deletion] = await Promise.all([
			phone.deleteAccount(),
			...times(4, pushUntilRefused),
		]);
		assert.equal(outcome(deletion), '204');
		assert.deepEqual(await everything(), before);
		assert.equal(await tryPassword(server, SARA, PASSWORD), '401 wrong_credentials');
		assert.deepEqual((await (await signedIn(server)).pullAll()).changes, []);
	});
});
