import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';

import { logFault } from '../log';
import { type Database, MIGRATIONS, type Tables } from './schema';

export const POSTGRES_URL = /^postgres(ql)?:\/\//;

function sqlite(file: string): SqliteDialect {
	mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
	const database = new Sqlite(file);
	database.pragma('journal_mode = WAL');
	// A device drops an op from its queue once it is acknowledged, so a commit must reach the disk.
	database.pragma('synchronous = FULL');
	database.pragma('foreign_keys = ON');
	database.pragma('secure_delete = ON');
	return new SqliteDialect({ database });
}

function postgres(connectionString: string): PostgresDialect {
	const types = new pg.TypeOverrides();
	types.setTypeParser(pg.types.builtins.INT8, Number);
	const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 8000 });
	// Without listeners, a dropped connection ends the process: the pool's when idle, its own in use.
	pool.on('error', () => {});
	pool.on('connect', (client) => client.on('error', (error) => logFault('Database link', error)));
	return new PostgresDialect({ pool });
}

/** Opens and migrates a PostgreSQL URL, a SQLite file or `:memory:`. */
export async function openDatabase(location: string): Promise<Database> {
	const db = new Kysely<Tables>({
		dialect: POSTGRES_URL.test(location) ? postgres(location) : sqlite(location),
		plugins: [new CamelCasePlugin()],
	});
	const provider = { getMigrations: async () => MIGRATIONS };
	const { error } = await new Migrator({ db, provider }).migrateToLatest();
	if (!error) return db;
	await db.destroy();
	throw error;
}
