#!/usr/bin/env node
import { existsSync } from 'node:fs';

const bundle = new URL('../dist/server.mjs', import.meta.url);
if (!existsSync(bundle)) {
	console.error('The server is not built. In a checkout, run `npm start`.');
	process.exit(1);
}
await import(bundle.href);
