/// <reference types="bun" />
import { Database, type SQLQueryBindings } from 'bun:sqlite';

import type { Connection } from '@/db/connection';

export function bunConnection(file = ':memory:'): Connection {
	const sqlite = new Database(file);
	return {
		async query(text, params) {
			const statement = sqlite.prepare(text);
			try {
				return statement.values(...(params as SQLQueryBindings[])) ?? [];
			} finally {
				statement.finalize();
			}
		},
		exec: async (script) => void sqlite.exec(script),
		close: async () => sqlite.close(),
	};
}
