import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import type { Connection } from '@/db/connection';
import { Database } from '@/db/database';

/** The scripts that the app bundles. Tests run from the project's root. */
export const migrations = readdirSync('drizzle')
	.filter((name) => name.endsWith('.sql'))
	.sort()
	.map((name) => readFileSync(`drizzle/${name}`, 'utf8'));

export function openDatabase(connection: Connection, now = () => new Date()) {
	return Database.open(connection, migrations, { now, newId: randomUUID });
}
