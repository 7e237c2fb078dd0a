import { Database } from 'bun:sqlite';

export function bunConnection(file = ':memory:') {
	const sqlite = new Database(file);
	return {
		async query(text, params) {
			const statement = sqlite.prepare(text);
			try {
				return statement.values(...params) ?? [];
			} finally {
				statement.finalize();
			}
		},
		exec: async (script) => void sqlite.exec(script),
		close: async () => sqlite.close(),
	};
}
