import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { monthOf } from '@/domain/calendar';
import { ENTITIES, type Entity, type Row } from '@/domain/records';
import { foldText } from '@/domain/text';

import type { Connection } from './connection';
import { TABLES } from './schema';

/** Rows to insert or replace. They are `queued` for sync only if there is also an account. */
export type Staged = { entity: Entity; rows: readonly Row[]; queued: boolean };

function storing(entity: Entity): string {
	const columns = Object.keys(getTableColumns(TABLES[entity]));
	return `insert or replace into ${getTableName(TABLES[entity])} (${columns.map(toSnakeCase).join()})
		select ${columns.map((column) => `value ->> '${column}'`).join()}
		from json_each(new.list) where new.entity = '${entity}';`;
}

/** A view that hands what is inserted into it on to the tables. It is not part of the file. */
export const STAGING_VIEW = `
	pragma temp_store = memory;
	create temp view staged (entity, list, queued) as select null, null, null;
	create temp trigger store_staged instead of insert on staged begin
		${ENTITIES.map(storing).join('\n')}
		insert or replace into pending_ops (entity, row_id)
		select new.entity, value ->> 'id' from json_each(new.list)
		where new.queued and exists (select 1 from sync_state);
	end;`;

const STORE_STAGED = `insert into staged
	select value ->> 'entity', value -> 'rows', value ->> 'queued' from json_each(?)`;

const withIndexColumns = (row: Row) =>
	'merchant' in row
		? { ...row, month: monthOf(row.occurredAt), foldedMerchant: foldText(row.merchant) }
		: row;

/**
 * Every statement crosses to SQLite's thread and back, so a transaction's rows wait here and go as
 * one statement, which is atomic by itself. `BEGIN` is sent only if the work runs any other.
 */
export class Transactor implements Connection {
	private open: { staged: Staged[]; begun: Promise<void> | null } | null = null;

	constructor(private readonly connection: Connection) {}

	/** All of it is committed, or none. Run one at a time. */
	async transact<T>(work: (stage: (staged: Staged) => void) => Promise<T>): Promise<T> {
		const open: Transactor['open'] = { staged: [], begun: null };
		this.open = open;
		try {
			const result = await work((staged) =>
				open.staged.push({ ...staged, rows: staged.rows.map(withIndexColumns) })
			);
			await open.begun;
			await this.store(open.staged);
			if (open.begun) await this.connection.exec('COMMIT');
			return result;
		} catch (error) {
			// After a full disk SQLite has rolled back by itself, and a second rollback fails.
			if (open.begun) await this.connection.exec('ROLLBACK').catch(() => {});
			throw error;
		} finally {
			this.open = null;
		}
	}

	async query(statement: string, params: unknown[]): Promise<unknown[][]> {
		await this.catchUp();
		return this.connection.query(statement, params);
	}

	async exec(script: string): Promise<void> {
		await this.catchUp();
		return this.connection.exec(script);
	}

	close(): Promise<void> {
		return this.connection.close();
	}

	/** Lets the next statement see the rows staged so far. A failure here fails the whole transaction. */
	private async catchUp(): Promise<void> {
		const { open } = this;
		if (!open) return;
		const staged = open.staged.splice(0);
		const begun = open.begun ?? this.connection.exec('BEGIN IMMEDIATE');
		open.begun = begun.then(() => this.store(staged));
		await open.begun;
	}

	private async store(staged: readonly Staged[]): Promise<void> {
		if (staged.length > 0) await this.connection.query(STORE_STAGED, [JSON.stringify(staged)]);
	}
}
