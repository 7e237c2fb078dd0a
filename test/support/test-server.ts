import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { SMTPServer } from 'smtp-server';

import { openDatabase } from '../../server/db/open';
import { createApp } from '../../server/http/app';
import { listen } from '../../server/http/listen';
import { sendCodeBySmtp } from '../../server/mail';
import { toChange } from '../../server/sync';
import type { Entity, Row } from '../../src/domain/records';
import { API, emailSchema, type Op, type Session } from '../../src/domain/sync-contract';

const LOOPBACK = '127.0.0.1';
const API_PATHS: string[] = Object.values(API);
const NO_LIMITS = { password: [], requestCode: [], verifyCode: [] };

interface Options {
	/** A SQLite file or a PostgreSQL URL. In memory if absent. */
	database?: string;
	/** A web export to serve beside the API. */
	webDir?: string;
	liftRateLimits?: boolean;
	trustedProxies?: number;
}

type Fault = (
	| { kind: 'fail'; status?: number }
	/** Drops the connection before the request is handled. */
	| { kind: 'offline' }
	/** Waits, then handles the request. */
	| { kind: 'delay'; ms: number }
	/** Handles the request, then drops the connection. A browser may resend once by itself. */
	| { kind: 'lose-reply' }
) & {
	/** Only this call. Every API call if absent; never the web app's files. */
	path?: string;
	/** Until cleared if absent. */
	times?: number;
};

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox() {
	const messages: { to: string; head: string; body: string }[] = [];
	const unread = new Map<string, string>();
	const arrivals = new EventEmitter().setMaxListeners(0);
	const smtp = new SMTPServer({
		disabledCommands: ['STARTTLS', 'AUTH'],
		disableReverseLookup: true,
		closeTimeout: 100,
		async onData(stream, { envelope }, done) {
			const [head = '', ...parts] = (await text(stream)).split('\r\n\r\n');
			const encoding = /^content-transfer-encoding: base64/im.test(head) ? 'base64' : 'utf8';
			const body = Buffer.from(parts.join('\n\n'), encoding).toString();
			for (const { address } of envelope.rcptTo) {
				messages.push({ to: address, head, body });
				unread.set(address, /^\d+$/m.exec(body)?.[0] ?? '');
				arrivals.emit(address);
			}
			done();
		},
	});
	await once(smtp.listen(0, LOOPBACK), 'listening');

	return {
		url: `smtp://${LOOPBACK}:${(smtp.server.address() as AddressInfo).port}`,
		messages,
		/** The newest code sent to the address. Gives each code once, and waits for the next. */
		async codeFor(this: void, typed: string): Promise<string> {
			const email = emailSchema.parse(typed);
			if (!unread.has(email))
				await once(arrivals, email, { signal: AbortSignal.timeout(10_000) });
			const code = unread.get(email) ?? '';
			unread.delete(email);
			return code;
		},
		close: () => new Promise<void>((closed) => smtp.close(closed)),
	};
}

/** Signs in by emailed code as a device would, creating the account if it is new. */
export async function signInByEmail(
	{ url, codeFor }: { url: string; codeFor: (email: string) => Promise<string> },
	email: string,
	newPassword?: string
): Promise<Session> {
	const post = async (path: string, body: object) => {
		const headers = { 'Content-Type': 'application/json' };
		const reply = await fetch(url + path, {
			method: 'POST',
			headers,
			body: JSON.stringify(body),
		});
		if (!reply.ok) throw new Error(`${path} answered ${reply.status}`);
		return reply;
	};
	await post(API.requestCode, { email });
	return (await post(API.verifyCode, { email, code: await codeFor(email), newPassword })).json();
}

/** The real server on a loopback port, behind a switch that makes it misbehave. */
export async function startTestServer({
	database = ':memory:',
	liftRateLimits = false,
	...options
}: Options = {}) {
	const db = await openDatabase(database);
	const mailbox = await startMailbox();
	const app = createApp({
		...options,
		db,
		sendCode: sendCodeBySmtp(mailbox.url, 'planner@example.com'),
		rateLimits: liftRateLimits ? NO_LIMITS : undefined,
	});

	const calls: string[] = [];
	const closing = new AbortController();
	let fault: Fault | null = null;
	let struck = 0;

	function faultFor(path: string): Fault | null {
		if (!fault || (fault.path ?? path) !== path) return null;
		return struck++ < (fault.times ?? Infinity) ? fault : null;
	}

	const server = await listen(
		async (request, bindings) => {
			const path = new URL(request.url).pathname;
			const handle = () => app.fetch(request, bindings);
			if (!API_PATHS.includes(path)) return handle();
			calls.push(`${request.method} ${path}`);

			const active = faultFor(path);
			if (!active) return handle();
			if (active.kind === 'fail') {
				return Response.json({ error: 'server_error' }, { status: active.status ?? 500 });
			}
			if (active.kind === 'delay') {
				return sleep(active.ms, null, closing).then(handle, () => RESPONSE_ALREADY_SENT);
			}
			if (active.kind === 'lose-reply') await handle();
			bindings.outgoing.destroy();
			return RESPONSE_ALREADY_SENT;
		},
		LOOPBACK,
		0
	);
	const reach = { url: server.url, codeFor: mailbox.codeFor };

	/** Everything stored for the account, deletions included, oldest change first. */
	async function changesOf(email: string): Promise<Op[]> {
		const records = await db
			.selectFrom('records')
			.innerJoin('accounts', 'accounts.id', 'records.accountId')
			.select(['entity', 'body'])
			.where('email', '=', emailSchema.parse(email))
			.orderBy('records.stamp')
			.execute();
		return records.map(toChange);
	}

	return {
		...reach,
		db,
		mailbox,
		/** Every API call received, as `POST /sync/push`. */
		calls,
		signIn: (email: string, newPassword?: string) => signInByEmail(reach, email, newPassword),
		setFault(next: Fault | null): void {
			fault = next;
			struck = 0;
		},
		changesOf,
		async rowsOf<E extends Entity>(email: string, entity: E): Promise<Row<E>[]> {
			const changes = await changesOf(email);
			return changes
				.filter((change) => change.entity === entity)
				.map(({ row }) => row as Row<E>);
		},
		async close(): Promise<void> {
			closing.abort();
			await server.close(0);
			await mailbox.close();
			await db.destroy();
		},
	};
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
