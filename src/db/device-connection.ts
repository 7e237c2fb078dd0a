import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindParams } from 'expo-sqlite';

import type { Connection } from './connection';

const FILE = 'budget.db';

/** The file must be closed. */
export const deleteDeviceFile = (): Promise<void> => deleteDatabaseAsync(FILE);

export async function connectToDevice(): Promise<Connection> {
	const sqlite = await openDatabaseAsync(FILE);
	return {
		async query(text, params) {
			const statement = await sqlite.prepareAsync(text);
			try {
				const result = await statement.executeForRawResultAsync(params as SQLiteBindParams);
				return await result.getAllAsync();
			} finally {
				// It fails only after the statement did, and on web would hide the reason.
				await statement.finalizeAsync().catch(() => {});
			}
		},
		exec: (script) => sqlite.execAsync(script),
		close: () => sqlite.closeAsync(),
	};
}
