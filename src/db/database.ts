import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { ENTITIES, type Entity } from '@/domain/records';

import { withStorageErrors, type Connection } from './connection';
import { forgetReads } from './kept-reads';
import { migrate } from './migrate';
import type { Sql } from './rows';
import { withoutValues } from './storage-error';
import { STAGING_VIEW, Transactor } from './transactor';
import { Writer } from './writer';

type Environment = { now: () => Date; newId: () => string };
type CommitListener = (changed: ReadonlySet<Entity>) => void;

// A commit is the removal of the journal. EXTRA waits until that too has reached the disk, and on
// iOS only `fullfsync` empties the disk's own cache. `secure_delete` zeroes what is removed.
const SAFETY_SETTINGS = `
	PRAGMA synchronous = EXTRA;
	PRAGMA fullfsync = ON;
	PRAGMA secure_delete = ON;
	PRAGMA cell_size_check = ON;
`;

async function tableNames(connection: Connection): Promise<string[]> {
	const rows = await connection.query("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
	return rows.map(([name]) => String(name));
}

/**
 * Finds a broken header, schema or table root and a cut-off file, in a few pages whatever the size
 * of the ledger. Damage further in fails the first read that meets it.
 */
async function checkTableEnds(connection: Connection): Promise<void> {
	const ends = (await tableNames(connection)).flatMap((table) =>
		['min', 'max'].map((end) => `(SELECT ${end}(rowid) FROM "${table}")`)
	);
	await connection.query(`SELECT ${ends.join(', ')}`, []);
}

/**
 * Every read and write waits its turn. On one connection a stray statement would otherwise join
 * whichever transaction was open, and be lost if that rolled back. So never call the database from
 * inside its own `read` or `write`: use the handle that they pass.
 */
export class Database {
	private turn: Promise<unknown> = Promise.resolve();
	private readonly listeners = new Set<CommitListener>();
	private readonly sql: Sql;

	private constructor(
		private readonly connection: Transactor,
		private readonly environment: Environment
	) {
		this.sql = drizzle(
			async (statement, params, method) => {
				const rows = await connection.query(statement, params);
				return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
			},
			// Drizzle reads `casing` only from its third argument.
			undefined,
			{ casing: 'snake_case' }
		);
	}

	static async open(
		driver: Connection,
		migrations: readonly string[],
		environment: Environment
	): Promise<Database> {
		const connection = new Transactor(withStorageErrors(driver));
		try {
			await connection.exec(SAFETY_SETTINGS);
			await migrate(connection, migrations);
			await checkTableEnds(connection);
			await connection.exec(STAGING_VIEW);
		} catch (error) {
			await connection.close().catch(() => {});
			throw error;
		}
		return new Database(connection, environment);
	}

	read<T>(work: (db: Sql) => Promise<T>): Promise<T> {
		return this.takeTurn(() => work(this.sql));
	}

	/** One user action: all of it is committed, or none. */
	write<T>(work: (writer: Writer) => Promise<T>): Promise<T> {
		return this.takeTurn(async () => {
			const { now, newId } = this.environment;
			const [result, changed] = await this.connection.transact(async (stage) => {
				const writer = new Writer(this.sql, now(), newId, stage);
				return [await work(writer), writer.changed] as const;
			});
			for (const listener of this.listeners) listener(changed);
			return result;
		});
	}

	/** Empties every table, zeroing its pages, then shrinks the file. */
	async erase(): Promise<void> {
		await this.write(async (writer) => {
			for (const table of await tableNames(this.connection))
				await this.connection.exec(`DELETE FROM "${table}"`);
			forgetReads(this.sql);
			for (const entity of ENTITIES) writer.changed.add(entity);
		});
		// This only gives the space back, and needs some to do it.
		await this.takeTurn(() => this.connection.exec('VACUUM')).catch(() => {});
	}

	/** Gives the function that stops listening. */
	onCommit(listener: CommitListener): () => void {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	}

	close(): Promise<void> {
		return this.takeTurn(() => this.connection.close());
	}

	private takeTurn<T>(work: () => Promise<T>): Promise<T> {
		const result = this.turn.then(work).catch((error: unknown) => {
			// A write may have read what it then rolled back.
			forgetReads(this.sql);
			throw withoutValues(error);
		});
		this.turn = result.catch(() => {});
		return result;
	}
}
