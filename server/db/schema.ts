import type { ColumnDefinitionBuilder, Kysely, Migration } from 'kysely';

import type { Entity } from '../../src/domain/records';

/** Times are milliseconds since 1970. */
export interface Tables {
	accounts: {
		id: string;
		email: string;
		passwordHash: string | null;
		/** The last stamp given to one of the account's records. */
		stamp: number;
		createdAt: number;
	};
	tokens: { hash: string; accountId: string; expiresAt: number };
	codes: { email: string; hash: string; guesses: number; expiresAt: number };
	rateLimits: { key: string; hits: number; expiresAt: number };
	records: { accountId: string; id: string; entity: Entity; stamp: number; body: string };
}

export type Database = Kysely<Tables>;

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const owner = (column: ColumnDefinitionBuilder) =>
	column.notNull().references('accounts.id').onDelete('cascade');

/** On SQLite a migration runs outside a transaction, so every step must be safe to repeat. */
export const MIGRATIONS: Record<string, Migration> = {
	'0001-accounts-and-records': {
		async up({ schema }) {
			const table = (name: keyof Tables) => schema.createTable(name).ifNotExists();
			const index = (name: string) => schema.createIndex(name).ifNotExists();
			const steps = [
				table('accounts')
					.addColumn('id', 'text', key)
					.addColumn('email', 'text', (column) => column.notNull().unique())
					.addColumn('passwordHash', 'text')
					.addColumn('stamp', 'bigint', required)
					.addColumn('createdAt', 'bigint', required),
				table('tokens')
					.addColumn('hash', 'text', key)
					.addColumn('accountId', 'text', owner)
					.addColumn('expiresAt', 'bigint', required),
				index('tokensByAccount').on('tokens').column('accountId'),
				table('codes')
					.addColumn('email', 'text', key)
					.addColumn('hash', 'text', required)
					.addColumn('guesses', 'integer', required)
					.addColumn('expiresAt', 'bigint', required),
				table('rateLimits')
					.addColumn('key', 'text', key)
					.addColumn('hits', 'integer', required)
					.addColumn('expiresAt', 'bigint', required),
				table('records')
					.addColumn('accountId', 'text', owner)
					.addColumn('id', 'text', required)
					.addColumn('entity', 'text', required)
					.addColumn('stamp', 'bigint', required)
					.addColumn('body', 'text', required)
					.addPrimaryKeyConstraint('recordsKey', ['accountId', 'id', 'entity']),
				index('recordsByStamp').on('records').columns(['accountId', 'stamp']),
			];
			for (const step of steps) await step.execute();
		},
	},
};
