import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';

import { API } from '../../src/domain/sync-contract';
import { call, outcome, scratchDir, serve } from './harness';

const HASH = '0123456789abcdef'.repeat(2);
const PAGE = '<!doctype html><title>Planner</title>';
const BUNDLE = `/_expo/static/js/web/entry-${HASH}.js`;
const WASM = `/assets/node_modules/expo-sqlite/web/wa-sqlite.${HASH}.wasm`;
const FONT = `/assets/node_modules/@expo/vector-icons/Feather.${HASH}.ttf`;
const CONTENT = 'x'.repeat(5000);

function serveWeb(t) {
	const dir = scratchDir(t);
	const webDir = join(dir, 'web');
	for (const path of [BUNDLE, WASM, FONT]) {
		mkdirSync(dirname(webDir + path), { recursive: true });
		writeFileSync(webDir + path, CONTENT);
	}
	writeFileSync(join(webDir, 'index.html'), PAGE);
	writeFileSync(join(dir, 'outside.txt'), '"outside"');
	return serve(t, { webDir });
}

test('every screen gets the page, never from a stale cache, kept to its own origin', async (t) => {
	const { url } = await serveWeb(t);
	for (const path of ['/', '/sign-in', '/settings/account', '/expense/a%20b?month=2026-05']) {
		const reply = await fetch(url + path);
		assert.equal(await reply.text(), PAGE);
		assert.match(reply.headers.get('Content-Type'), /^text\/html/);
		assert.equal(reply.headers.get('Cache-Control'), 'no-cache');
		assert.match(reply.headers.get('Content-Security-Policy'), /connect-src 'self';/);
		assert.equal(reply.headers.get('X-Content-Type-Options'), 'nosniff');
	}
});

test('hashed files are typed, compressed and cached for long', async (t) => {
	const { url } = await serveWeb(t);
	for (const [path, type] of [
		[BUNDLE, 'text/javascript'],
		[WASM, 'application/wasm'],
		[FONT, 'font/ttf'],
	]) {
		const reply = await fetch(url + path);
		assert.equal(await reply.text(), CONTENT);
		assert.equal(reply.headers.get('Content-Type').split(';')[0], type);
		assert.equal(reply.headers.get('Content-Encoding'), 'gzip');
		assert.match(reply.headers.get('Cache-Control'), /immutable/);
	}
});

test('a missing file or call is a 404 that is not cached', async (t) => {
	const server = await serveWeb(t);
	for (const [method, path] of [
		['GET', BUNDLE.replace('entry', 'gone')],
		['GET', '/..%2foutside.txt'],
		['GET', '/sync/pul'],
		['GET', API.password],
		['POST', '/sign-in'],
	]) {
		const reply = await call(server, method, path);
		assert.equal(outcome(reply), '404 not_found');
		assert.equal(reply.headers.get('Cache-Control'), 'no-store');
	}
});

test('the fault switch acts on the calls it is set for, and never on the page', async (t) => {
	const server = await serveWeb(t);
	const health = async () => outcome(await call(server, 'GET', API.health));

	server.setFault({ kind: 'fail', status: 503, times: 1 });
	assert.equal(await (await fetch(server.url)).text(), PAGE);
	assert.deepEqual([await health(), await health()], ['503 server_error', '200']);
	server.setFault({ kind: 'offline', path: API.push });
	assert.equal(await health(), '200');
	await assert.rejects(call(server, 'POST', API.push));
	server.setFault({ kind: 'delay', ms: 1 });
	assert.equal(await health(), '200');
	server.setFault({ kind: 'delay', ms: 60_000 });
	await assert.rejects(fetch(server.url + API.health, { signal: AbortSignal.timeout(100) }));
	server.setFault(null);
	assert.equal(await health(), '200');
	assert.equal(server.calls[3], 'POST /sync/push');
});
