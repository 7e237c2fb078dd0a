import { toStorageError } from './storage-error';

/** What the data layer needs of SQLite. The app uses expo-sqlite; tests use their runtime's own. */
export type Connection = {
	/** Runs one statement and gives its rows as arrays. */
	query(statement: string, params: unknown[]): Promise<unknown[][]>;
	/** Runs a script of statements that have no parameters. */
	exec(script: string): Promise<void>;
	close(): Promise<void>;
};

/** The same connection, failing only with a `StorageError`. */
export function withStorageErrors(connection: Connection): Connection {
	const fail = (failure: unknown): never => {
		throw toStorageError(failure);
	};
	return {
		query: (statement, params) => connection.query(statement, params).catch(fail),
		exec: (script) => connection.exec(script).catch(fail),
		close: () => connection.close().catch(fail),
	};
}
