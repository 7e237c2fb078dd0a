import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

import { z } from 'zod';

import { POSTGRES_URL } from './db/open';
import { isLoopback } from './loopback';

const NAME = 'salary-budget-planner';

function userDataDir(env: NodeJS.ProcessEnv): string {
	if (process.platform === 'darwin') return join(homedir(), 'Library/Application Support', NAME);
	return join(env.XDG_DATA_HOME || env.LOCALAPPDATA || join(homedir(), '.local/share'), NAME);
}

export const usage = (env: NodeJS.ProcessEnv): string => `Usage: ${NAME} [--help]

Serves the web app and its account and sync API. Settings come from the environment:

  PORT             Port to listen on; 0 picks a free one. Default: 8080
  HOST             Address to listen on. Default: 127.0.0.1
  DATA_DIR         Folder of the SQLite database. Default: ${userDataDir(env)}
  DATABASE_URL     postgres://user:password@host/name, to use PostgreSQL instead
  SMTP_URL         smtp:// or smtps://user:password@host, for sending sign-in codes.
                   Without it they are printed here, and HOST must be a loopback address
  MAIL_FROM        Sender of those emails. Needed with SMTP_URL
  TRUSTED_PROXIES  How many proxies in front add to X-Forwarded-For. Default: 0`;

const wholeNumber = (max: number) =>
	z
		.string()
		.refine(
			(text) => /^\d+$/.test(text) && Number(text) <= max,
			`must be a whole number from 0 to ${max}`
		)
		.transform(Number);

const isSmtpUrl = (text: string): boolean => /^smtps?:\/\/[^/]/.test(text) && URL.canParse(text);

const environment = z.object({
	PORT: wholeNumber(65_535).default(8080),
	HOST: z
		.union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
		.default('127.0.0.1'),
	DATA_DIR: z.string().optional(),
	DATABASE_URL: z.string().regex(POSTGRES_URL, 'must start with postgres://').optional(),
	SMTP_URL: z.string().refine(isSmtpUrl, 'must be an smtp:// or smtps:// URL').optional(),
	MAIL_FROM: z
		.string()
		.regex(/^([^\s<>@]+@[^\s<>@]+|[^<>\n]*<[^\s<>@]+@[^\s<>@]+>)$/, 'must be an email address')
		.optional(),
	TRUSTED_PROXIES: wholeNumber(9).default(0),
});

function mailSettings({ HOST, SMTP_URL, MAIL_FROM }: z.infer<typeof environment>) {
	if (SMTP_URL && MAIL_FROM) return { url: SMTP_URL, from: MAIL_FROM };
	if (SMTP_URL) throw new Error('MAIL_FROM must be set along with SMTP_URL.');
	if (isLoopback(HOST)) return undefined;
	throw new Error(
		`SMTP_URL must be set to listen on ${HOST}: without it, sign-in codes would only be printed here.`
	);
}

/** Throws a one-line message that names the setting and never quotes a URL, which may hold a password. */
export function readSettings(env: NodeJS.ProcessEnv) {
	const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
	const { data, error } = environment.safeParse(Object.fromEntries(given));
	if (error) {
		throw new Error(
			error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join(' ')
		);
	}
	return {
		host: data.HOST,
		port: data.PORT,
		database:
			data.DATABASE_URL ?? resolve(data.DATA_DIR ?? userDataDir(env), 'accounts.sqlite'),
		mail: mailSettings(data),
		trustedProxies: data.TRUSTED_PROXIES,
	};
}
