import { getTableColumns, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { ENTITIES, RECORDS, type Entity, type Row } from '@/domain/records';

import { TABLES } from './schema';

/** The query builder, as handed to a read or a write. It must not outlive that call. */
export type Sql = SqliteRemoteDatabase;

/** Literal, not bound: SQLite only uses a partial index when it can see that the terms agree. */
export const isLive = (table: { deleted: SQLiteColumn }): SQL => sql`${table.deleted} = 0`;

/** One parameter however many values there are. A placeholder takes them as JSON. */
export const isAmong = (column: SQLWrapper, values: readonly string[] | Placeholder): SQL =>
	sql`${column} in (select value from json_each(${Array.isArray(values) ? JSON.stringify(values) : values}))`;

/** For the queries of every paste and save: Drizzle takes longer to write one than SQLite takes to run it. */
export function builtOnce<Query>(build: (db: Sql) => Query): (db: Sql) => Query {
	const built = new WeakMap<Sql, Query>();
	return (db) => {
		const query = built.get(db) ?? build(db);
		built.set(db, query);
		return query;
	};
}

export function syncedColumns(db: Sql, entity: Entity) {
	const table: SQLiteTable = TABLES[entity];
	const columns = Object.entries(getTableColumns(table)).filter(
		([name]) => name in RECORDS[entity].shape
	);
	return db.select(Object.fromEntries(columns)).from(table);
}

/** The synced rows of one entity, deleted ones too unless `where` says otherwise. */
export function selectRows<E extends Entity>(
	db: Sql,
	entity: E,
	where?: SQL,
	page?: { orderBy: SQL[]; limit: number }
): Promise<Row<E>[]> {
	const query = syncedColumns(db, entity).where(where);
	return (page ? query.orderBy(...page.orderBy).limit(page.limit) : query).all() as Promise<
		Row<E>[]
	>;
}

const FINDERS = new Map(
	ENTITIES.map((entity) => {
		const wanted = isAmong(TABLES[entity].id, sql.placeholder('ids'));
		return [entity, builtOnce((db) => syncedColumns(db, entity).where(wanted).prepare())];
	})
);

export function findRows<E extends Entity>(db: Sql, entity: E, ids: readonly string[]) {
	return FINDERS.get(entity)?.(db).all({ ids: JSON.stringify(ids) }) as Promise<Row<E>[]>;
}

/** Null when the row is missing or deleted. */
export async function findRow<E extends Entity>(
	db: Sql,
	entity: E,
	id: string
): Promise<Row<E> | null> {
	const [row] = await findRows(db, entity, [id]);
	return row && !row.deleted ? row : null;
}
