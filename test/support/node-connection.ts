import Sqlite from 'better-sqlite3';

import type { Connection } from '@/db/connection';

export function nodeConnection(file = ':memory:'): Connection {
	const sqlite = new Sqlite(file);
	return {
		async query(text, params) {
			const statement = sqlite.prepare(text);
			if (statement.reader) return statement.raw().all(params) as unknown[][];
			statement.run(params);
			return [];
		},
		exec: async (script) => void sqlite.exec(script),
		close: async () => void sqlite.close(),
	};
}
