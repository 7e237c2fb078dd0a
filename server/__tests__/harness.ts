import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe } from 'node:test';

import pg from 'pg';

import { API, pullReplySchema } from '../../src/domain/sync-contract';
import { startTestServer } from '../../test/support/test-server';

export const SARA = 'sara@example.com';
export const OMAR = 'omar@example.com';
export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

const POSTGRES = process.env.TEST_DATABASE_URL;
export const needsPostgres = { skip: !POSTGRES && 'TEST_DATABASE_URL is not set' };

const cleanUps = new WeakMap();
/** Like `t.after`, but last in, first out: a server must stop before its database goes. */
export function defer(t, cleanUp) {
	if (!cleanUps.has(t)) {
		cleanUps.set(t, []);
		t.after(async () => {
			for (const step of cleanUps.get(t)) await step();
		});
	}
	cleanUps.get(t).unshift(cleanUp);
}

export function scratchDir(t) {
	const dir = mkdtempSync(join(tmpdir(), 'planner-'));
	defer(t, () => rmSync(dir, { recursive: true }));
	return dir;
}

export async function administer(statement) {
	const client = new pg.Client(POSTGRES);
	await client.connect();
	await client.query(statement).finally(() => client.end());
}

export async function freshPostgres(t) {
	const url = new URL(POSTGRES);
	const name = `test_${randomUUID().replaceAll('-', '')}`;
	await administer(`create database ${name}`);
	defer(t, () => administer(`drop database ${name} with (force)`));
	url.pathname = name;
	return url.href;
}

export async function serve(t, options = {}) {
	const server = await startTestServer(options);
	defer(t, () => server.close());
	return server;
}

/** Declares a suite once for each engine. `start` gives a server on an empty database. */
export function onEachEngine(title, suite) {
	describe(`${title} on SQLite`, () => suite(serve));
	describe(`${title} on PostgreSQL`, needsPostgres, () =>
		suite(async (t, options) => serve(t, { ...options, database: await freshPostgres(t) }))
	);
}

/** The real command in a process of its own, with no setting but those given. */
export function runCommand(t, env, args = []) {
	const main = join(__dirname, '../main.ts');
	const child = spawn(process.execPath, ['--import', 'tsx', main, ...args], {
		env: { HOME: scratchDir(t), PORT: '0', ...env },
	});
	const output = { stdout: '', stderr: '' };
	child.stdout.on('data', (chunk) => (output.stdout += chunk));
	child.stderr.on('data', (chunk) => (output.stderr += chunk));
	const ended = once(child, 'close').then(([status]) => ({ status, ...output }));
	const stop = (signal) => (child.kill(signal), ended);
	defer(t, () => stop('SIGKILL'));

	async function printed(pattern) {
		while (!pattern.test(output.stdout)) {
			const result = await Promise.race([once(child.stdout, 'data'), ended]);
			if ('status' in result) throw new Error(`The server ended: ${output.stderr}`);
		}
		return pattern.exec(output.stdout)[0];
	}
	return { ended, stop, printed, address: () => printed(/http:\S+(?=\n)/) };
}

/** Moves this process's clock on, until the test ends. */
export function travel(t, milliseconds) {
	const now = Date.now;
	Date.now = () => now() + milliseconds;
	defer(t, () => (Date.now = now));
}

export async function call({ url }, method, path, { body, token, headers } = {}) {
	const reply = await fetch(url + path, {
		method,
		headers: {
			'Content-Type': 'application/json',
			...(token && { Authorization: `Bearer ${token}` }),
			...headers,
		},
		...(body && { body: typeof body === 'string' ? body : JSON.stringify(body) }),
	});
	const text = await reply.text();
	return { status: reply.status, body: text && JSON.parse(text), headers: reply.headers };
}

export const post = (server, path, body, headers) => call(server, 'POST', path, { body, headers });
export const outcome = ({ status, body }) => `${status} ${body.error ?? ''}`.trim();

export function device(server, { token }) {
	const pull = (since = 0) => call(server, 'GET', `${API.pull}?since=${since}`, { token });
	return {
		pull,
		push: (...ops) => call(server, 'POST', API.push, { token, body: { ops } }),
		signOut: () => call(server, 'POST', API.signOut, { token }),
		deleteAccount: () => call(server, 'DELETE', API.account, { token }),
		async pullAll(cursor = 0) {
			const changes = [];
			for (let more = true; more;) {
				const page = pullReplySchema.parse((await pull(cursor)).body);
				changes.push(...page.changes);
				({ cursor, more } = page);
			}
			return { changes, cursor };
		},
	};
}

export const tryPassword = async (server, email, password, headers) =>
	outcome(await post(server, API.password, { email, password }, headers));

export const signedIn = async (server, email = SARA, password) =>
	device(server, await server.signIn(email, password));

export const spend = (id, fields = {}) => ({
	entity: 'transaction',
	row: {
		id,
		updatedAt: 1000,
		deleted: false,
		expenseId: null,
		amount: 12_550,
		merchant: 'Fresh Mart',
		occurredAt: '2026-05-03T10:15:00',
		timeKnown: true,
		source: 'paste',
		parsedConfidence: 0.9,
		...fields,
	},
});

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
export const spends = (prefix, count) => times(count, (index) => spend(`${prefix}-${index}`));
export const idsOf = (changes) => changes.map(({ row }) => row.id).sort();
