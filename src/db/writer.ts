import { sql } from 'drizzle-orm';

import { monthOf } from '@/domain/calendar';
import { RECORDS, supersedes, type Entity, type Row } from '@/domain/records';

import { forgetReads } from './kept-reads';
import { findRows, storeRows, type Sql } from './rows';
import { pendingOps, syncState } from './schema';

/** A row as an edit gives it: the writer stamps it, and it is live unless it says otherwise. */
export type Draft<E extends Entity> = Omit<Row<E>, 'updatedAt' | 'deleted'> & { deleted?: boolean };

const monthSource = (row: Row) =>
	'occurredAt' in row ? (`transaction ${monthOf(row.occurredAt)}` as const) : [];

/** The one way that rows change. It lives for one transaction. */
export class Writer {
	readonly changed = new Set<Entity>();
	/** Ids made here and not yet stored, which there is no need to look up. */
	private readonly unused = new Set<string>();

	constructor(
		readonly sql: Sql,
		readonly now: Date,
		private readonly randomId: () => string
	) {}

	newId(): string {
		const id = this.randomId();
		this.unused.add(id);
		return id;
	}

	/** An edit. Its stamp exceeds that of the row it replaces, even when this clock is slow. */
	async save<E extends Entity>(entity: E, drafts: readonly Draft<E>[]): Promise<void> {
		const replaced = await this.stored(entity, drafts);
		const rows = drafts.map((draft) => ({
			...draft,
			deleted: draft.deleted ?? false,
			updatedAt: Math.max(this.now.getTime(), (replaced.get(draft.id)?.updatedAt ?? 0) + 1),
		}));
		await this.saveStamped(entity, rows as Row<E>[], replaced);
	}

	/** Changes some fields of the rows that exist. `{ deleted: true }` is how rows are deleted. */
	async patch<E extends Entity>(
		entity: E,
		ids: readonly string[],
		fields: Partial<Draft<E>>
	): Promise<void> {
		const rows = await findRows(this.sql, entity, ids);
		await this.save(
			entity,
			rows.map((row) => ({ ...row, ...fields }))
		);
	}

	/** A local change whose stamp the caller chose. It is queued only if there is an account. */
	async saveStamped<E extends Entity>(
		entity: E,
		rows: readonly Row<E>[],
		replaced?: Map<string, Row>
	): Promise<void> {
		if (rows.length === 0) return;
		await this.store(
			entity,
			rows.map((row) => RECORDS[entity].parse(row)),
			replaced
		);
		const ids = JSON.stringify(rows.map((row) => row.id));
		await this.sql.run(sql`
			insert or replace into ${pendingOps} (entity, row_id)
			select ${entity}, value from json_each(${ids}) where exists (select 1 from ${syncState})`);
	}

	/** Rows from the server. Each is kept only if it wins, and none is queued. */
	async accept<E extends Entity>(entity: E, rows: readonly Row<E>[]): Promise<void> {
		const stored = await this.stored(entity, rows);
		const winners = rows.filter((row) => {
			const holder = stored.get(row.id);
			return !holder || supersedes(row, holder);
		});
		if (winners.length > 0) await this.store(entity, winners, stored);
	}

	private async store(
		entity: Entity,
		rows: readonly Row[],
		replaced?: Map<string, Row>
	): Promise<void> {
		const inMonths = entity === 'transaction' && replaced;
		forgetReads(
			this.sql,
			inMonths ? [...rows, ...replaced.values()].flatMap(monthSource) : [entity]
		);
		for (const row of rows) this.unused.delete(row.id);
		await storeRows(this.sql, entity, rows);
		this.changed.add(entity);
	}

	private async stored(
		entity: Entity,
		rows: readonly { id: string }[]
	): Promise<Map<string, Row>> {
		const ids = rows.map((row) => row.id).filter((id) => !this.unused.has(id));
		const found = ids.length > 0 ? await findRows(this.sql, entity, ids) : [];
		return new Map(found.map((row) => [row.id, row]));
	}
}
