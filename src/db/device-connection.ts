import {
	deleteDatabaseAsync,
	openDatabaseAsync,
	type SQLiteBindParams,
	type SQLiteStatement,
} from 'expo-sqlite';

import type { Connection } from './connection';

const FILE = 'budget.db';

/** The file must be closed. */
export const deleteDeviceFile = (): Promise<void> => deleteDatabaseAsync(FILE);

export async function connectToDevice(): Promise<Connection> {
	const sqlite = await openDatabaseAsync(FILE);
	// Each call crosses to another thread, so a statement is prepared once. Values are always
	// bound, which keeps the texts few, and closing the file finalises them.
	const prepared = new Map<string, SQLiteStatement>();
	return {
		async query(text, params) {
			const statement = prepared.get(text) ?? (await sqlite.prepareAsync(text));
			prepared.set(text, statement);
			try {
				const result = await statement.executeForRawResultAsync(params as SQLiteBindParams);
				return await result.getAllAsync();
			} catch (error) {
				prepared.delete(text);
				// This repeats the statement's failure, and on web would hide the reason.
				await statement.finalizeAsync().catch(() => {});
				throw error;
			}
		},
		exec: (script) => sqlite.execAsync(script),
		close: () => sqlite.closeAsync(),
	};
}
