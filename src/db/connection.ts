/** What the data layer needs of SQLite. The app uses expo-sqlite; tests use their runtime's own. */
export type Connection = {
	/** Runs one statement and gives its rows as arrays. */
	query(statement: string, params: unknown[]): Promise<unknown[][]>;
	/** Runs a script of statements that have no parameters. */
	exec(script: string): Promise<void>;
	close(): Promise<void>;
};

export async function inTransaction<T>(connection: Connection, work: () => Promise<T>): Promise<T> {
	await connection.exec('BEGIN IMMEDIATE');
	try {
		const result = await work();
		await connection.exec('COMMIT');
		return result;
	} catch (error) {
		// After a full disk SQLite has rolled back by itself, and a second rollback fails.
		await connection.exec('ROLLBACK').catch(() => {});
		throw error;
	}
}
