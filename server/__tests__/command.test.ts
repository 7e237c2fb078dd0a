import assert from 'node:assert/strict';
import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { signInByEmail } from '../../test/support/test-server';
import { readSettings } from '../settings';
import { device, runCommand, SARA, scratchDir, serve, spend } from './harness';

test('with no settings it prints codes, keeps private data and stops cleanly', async (t) => {
	const XDG_DATA_HOME = scratchDir(t);
	const command = runCommand(t, { XDG_DATA_HOME });
	const server = {
		url: await command.address(),
		codeFor: () => command.printed(/(?<=com: )\d{6}/),
	};
	assert.match(server.url, /^http:\/\/127\.0\.0\.1:\d+$/);
	const session = await signInByEmail(server, SARA, 'correct horse');
	await device(server, session).push(spend('a'));

	const { status, stdout, stderr } = await command.stop('SIGTERM');
	assert.deepEqual([status, stderr], [0, '']);
	assert.doesNotMatch(stdout, new RegExp(`Fresh Mart|correct horse|${session.token}`));
	assert.equal(statSync(/kept in (.*)/.exec(stdout)[1]).mode & 0o077, 0);

	const url = await runCommand(t, { DATA_DIR: /kept in (.*)\//.exec(stdout)[1] }).address();
	assert.deepEqual((await device({ url }, session).pullAll()).changes, [spend('a')]);
});

test('--help lists the settings', async (t) => {
	const { status, stdout } = await runCommand(t, { PORT: 'bad' }, ['--help']).ended;
	assert.equal(status, 0);
	assert.match(
		stdout,
		/PORT.*HOST.*DATA_DIR.*DATABASE_URL.*SMTP_URL.*MAIL_FROM.*TRUSTED_PROXIES/s
	);
});

test('a start that fails says why in one line', async (t) => {
	const file = join(scratchDir(t), 'file');
	writeFileSync(file, '');
	for (const [env, args, message] of [
		[{}, ['--port'], /Unknown argument --port/],
		[{ PORT: 'eighty' }, [], /PORT must be a whole number/],
		[{ PORT: new URL((await serve(t)).url).port }, [], /the port is in use/],
		[{ DATA_DIR: file }, [], /Cannot open .*accounts\.sqlite/],
	]) {
		const { status, stderr } = await runCommand(t, env, args).ended;
		assert.equal(status, 1);
		assert.match(stderr, message);
		assert.equal(stderr.trim().split('\n').length, 1);
	}
});

test('a bad setting is named, and its password is not', () => {
	for (const [env, message] of [
		[{ PORT: '65536' }, /^PORT/],
		[{ PORT: '-1' }, /^PORT/],
		[{ HOST: 'http://localhost' }, /^HOST/],
		[{ HOST: '0.0.0.0' }, /^SMTP_URL must be set/],
		[{ HOST: '::' }, /^SMTP_URL must be set/],
		[{ HOST: '127.example.com' }, /^SMTP_URL must be set/],
		[{ DATABASE_URL: 'mysql://me:secret@localhost' }, /^DATABASE_URL/],
		[{ SMTP_URL: 'me:secret@localhost' }, /^SMTP_URL/],
		[{ SMTP_URL: 'smtp://me:secret@localhost' }, /^MAIL_FROM/],
		[{ SMTP_URL: 'smtp://localhost', MAIL_FROM: 'Planner' }, /^MAIL_FROM/],
		[{ TRUSTED_PROXIES: 'true' }, /^TRUSTED_PROXIES/],
	]) {
		assert.throws(
			() => readSettings(env),
			(error) => message.test(error.message) && !error.message.includes('secret')
		);
	}
});

test('an empty setting is an unset one, and any loopback address needs no mail', () => {
	const { host, port, trustedProxies } = readSettings({ PORT: '', HOST: ' ', SMTP_URL: '' });
	assert.deepEqual([host, port, trustedProxies], ['127.0.0.1', 8080, 0]);
	for (const HOST of ['localhost', '::1', '127.0.0.2']) {
		assert.equal(readSettings({ HOST }).mail, undefined);
	}
});
