// Builds dist/web and dist/server.mjs, unless they were built from the same sources.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';

import { build } from 'esbuild';

const SOURCES = [
	'app',
	'assets',
	'drizzle',
	'server',
	'src',
	'app.json',
	'babel.config.js',
	'metro.config.js',
	'scripts/trim-icon-font.js',
	'package-lock.json',
	'tailwind.config.js',
];
const STAMP = 'dist/.sources';

const filesIn = (path: string): string[] =>
	statSync(path).isFile()
		? [path]
		: readdirSync(path)
				.filter((name) => name !== '__tests__')
				.flatMap((name) => filesIn(`${path}/${name}`));

const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
for (const file of SOURCES.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
const sources = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
	execSync('expo export --platform web --output-dir dist/web', {
		// To standard error: `npm pack` and `npm run -s` keep standard output for their result.
		stdio: ['ignore', 2, 2],
		env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
	});
	await build({
		entryPoints: ['server/main.ts'],
		outfile: 'dist/server.mjs',
		bundle: true,
		platform: 'node',
		format: 'esm',
		packages: 'external',
	});
	writeFileSync(STAMP, sources);
}
