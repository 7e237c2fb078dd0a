import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { ENTITIES, type Entity } from '@/domain/records';

import { inTransaction, type Connection } from './connection';
import { migrate } from './migrate';
import type { Sql } from './rows';
import { pendingOps, syncState, TABLES } from './schema';
import { Writer } from './writer';

type Environment = { now: () => Date; newId: () => string };
type CommitListener = (changed: ReadonlySet<Entity>) => void;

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
		private readonly connection: Connection,
		private readonly environment: Environment
	) {
		this.sql = drizzle(
			async (statement, params, method) => {
				const rows = await connection.query(statement, params);
				return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
			},
			{ casing: 'snake_case' }
		);
	}

	static async open(
		connection: Connection,
		migrations: readonly string[],
		environment: Environment
	): Promise<Database> {
		try {
			await migrate(connection, migrations);
			// A commit reaches the disk before the app says "Saved".
			await connection.exec('PRAGMA synchronous = FULL');
		} catch (error) {
			await connection.close();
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
			const writer = new Writer(this.sql, this.environment.now(), this.environment.newId);
			const result = await inTransaction(this.connection, () => work(writer));
			for (const listener of this.listeners) listener(writer.changed);
			return result;
		});
	}

	/** Empties every table, then rewrites the file so that no free page keeps what was there. */
	async erase(): Promise<void> {
		await this.write(async (writer) => {
			for (const table of [...Object.values(TABLES), pendingOps, syncState])
				await writer.sql.delete(table);
			for (const entity of ENTITIES) writer.changed.add(entity);
		});
		await this.takeTurn(() => this.connection.exec('VACUUM'));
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
		const result = this.turn.then(work);
		this.turn = result.catch(() => {});
		return result;
	}
}
