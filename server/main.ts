import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { openDatabase, POSTGRES_URL } from './db/open';
import { sweepExpired } from './db/sweep';
import { createApp } from './http/app';
import { listen } from './http/listen';
import { logFault } from './log';
import { printCode, sendCodeBySmtp } from './mail';
import { readSettings, usage } from './settings';

/** The same folder whether this runs from server/ or, bundled, from dist/. */
const WEB_DIR = fileURLToPath(new URL('../dist/web', import.meta.url));
const SWEEP_INTERVAL = 10 * 60_000;
const SHUTDOWN_GRACE = 5000;

const failingAs = (what: string) => (cause: NodeJS.ErrnoException) => {
	const inUse = cause.code === 'EADDRINUSE' && 'the port is in use. Set PORT to another.';
	throw new Error(`${what}: ${inUse || cause.message || cause.code}`, { cause });
};

async function main([argument]: string[]): Promise<void> {
	if (argument === '--help' || argument === '-h') return console.log(usage(process.env));
	if (argument !== undefined) throw new Error(`Unknown argument ${argument}. Try --help.`);

	const { host, port, database, mail, trustedProxies } = readSettings(process.env);
	const store = POSTGRES_URL.test(database) ? 'PostgreSQL (DATABASE_URL)' : database;
	const webDir = existsSync(WEB_DIR) ? WEB_DIR : undefined;
	const sendCode = mail ? sendCodeBySmtp(mail.url, mail.from) : printCode;

	// The database holds people's budgets: no other user of this machine may read it.
	process.umask(0o077);
	const db = await openDatabase(database).catch(failingAs(`Cannot open ${store}`));
	const app = createApp({ db, sendCode, trustedProxies, webDir });
	const server = await listen(app.fetch, host, port).catch(
		failingAs(`Cannot listen on ${host}:${port}`)
	);

	const sweep = () => void sweepExpired(db).catch((error) => logFault('Clean-up', error));
	const sweeper = setInterval(sweep, SWEEP_INTERVAL);
	sweep();

	// Under npm, Ctrl+C arrives twice: from the terminal, and passed on by npm.
	let stopping: Promise<void> | undefined;
	for (const signal of ['SIGINT', 'SIGTERM']) {
		process.on(signal, () => {
			clearInterval(sweeper);
			stopping ??= server.close(SHUTDOWN_GRACE).then(() => db.destroy());
		});
	}

	console.log(`Salary Budget Planner is at ${server.url}`);
	console.log(`Accounts are kept in ${store}`);
	if (!mail) console.log('Sign-in codes will be printed here. Set SMTP_URL to email them.');
	if (!webDir) console.log('The web app is not built, so only the API is served.');
}

main(process.argv.slice(2)).catch((error: Error) => {
	console.error(error.message);
	process.exit(1);
});
