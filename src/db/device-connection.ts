import { openDatabaseAsync, type SQLiteBindParams } from 'expo-sqlite';

import type { Connection } from './connection';

export async function connectToDevice(): Promise<Connection> {
	const sqlite = await openDatabaseAsync('budget.db');
	return {
		async query(text, params) {
			const statement = await sqlite.prepareAsync(text);
			try {
				const result = await statement.executeForRawResultAsync(params as SQLiteBindParams);
				return await result.getAllAsync();
			} finally {
				await statement.finalizeAsync();
			}
		},
		exec: (script) => sqlite.execAsync(script),
		close: () => sqlite.closeAsync(),
	};
}
