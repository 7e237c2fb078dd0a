import { RECORDS, supersedes, type Entity, type Row } from '@/domain/records';

import { followChange, type Change } from './kept-reads';
import { findRows, type Sql } from './rows';
import type { Staged } from './transactor';

/** A row as an edit gives it: the writer stamps it, and it is live unless it says otherwise. */
export type Draft<E extends Entity> = Omit<Row<E>, 'updatedAt' | 'deleted'> & { deleted?: boolean };

const byId = <T extends { id: string }>(rows: readonly T[]) =>
	new Map(rows.map((row) => [row.id, row]));

/** The one way that rows change. It lives for one transaction. */
export class Writer {
	readonly changed = new Set<Entity>();
	/** Ids made here and not yet stored, which there is no need to look up. */
	private readonly unused = new Set<string>();

	constructor(
		readonly sql: Sql,
		readonly now: Date,
		private readonly randomId: () => string,
		private readonly stage: (staged: Staged) => void
	) {}

	newId(): string {
		const id = this.randomId();
		this.unused.add(id);
		return id;
	}

	/**
	 * An edit. Its stamp exceeds that of the row it replaces, even when this clock is slow. A caller
	 * that has those rows at hand, deleted ones too, passes them as `known`.
	 */
	async save<E extends Entity>(
		entity: E,
		drafts: readonly Draft<E>[],
		known?: readonly Row<E>[]
	): Promise<void> {
		const replaced: readonly Row[] = known ?? (await this.stored(entity, drafts));
		const holders = byId(replaced);
		const rows = drafts.map((draft) => ({
			...draft,
			deleted: draft.deleted ?? false,
			updatedAt: Math.max(this.now.getTime(), (holders.get(draft.id)?.updatedAt ?? 0) + 1),
		}));
		this.saveStamped(entity, rows as Row<E>[], replaced);
	}

	/** Changes some fields of the rows that exist. `{ deleted: true }` is how rows are deleted. */
	async patch<E extends Entity>(
		entity: E,
		ids: readonly string[],
		fields: Partial<Draft<E>>
	): Promise<void> {
		const rows = await findRows(this.sql, entity, ids);
		const drafts = rows.map((row) => ({ ...row, ...fields }));
		await this.save(entity, drafts, rows);
	}

	/** A local change whose stamp the caller chose. It is queued only if there is an account. */
	saveStamped<E extends Entity>(
		entity: E,
		rows: readonly Row<E>[],
		replaced?: readonly Row[]
	): void {
		const checked = rows.map((row) => RECORDS[entity].parse(row));
		this.store({ entity, rows: checked, queued: true }, replaced);
	}

	/** Rows from the server. Each is kept only if it wins, and none is queued. */
	async accept<E extends Entity>(entity: E, rows: readonly Row<E>[]): Promise<void> {
		const holders = byId(await this.stored(entity, rows));
		const winners = rows.filter((row) => {
			const holder = holders.get(row.id);
			return !holder || supersedes(row, holder);
		});
		const replaced = winners.flatMap((row) => holders.get(row.id) ?? []);
		this.store({ entity, rows: winners, queued: false }, replaced);
	}

	private store({ entity, rows: given, queued }: Staged, replaced?: readonly Row[]): void {
		// Of two rows with one id, the table keeps the last.
		const rows = [...byId(given).values()];
		if (rows.length === 0) return;
		for (const row of rows) this.unused.delete(row.id);
		followChange(this.sql, { entity, rows, replaced } as Change);
		this.stage({ entity, rows, queued });
		this.changed.add(entity);
	}

	private async stored(entity: Entity, rows: readonly { id: string }[]): Promise<Row[]> {
		const ids = rows.map((row) => row.id).filter((id) => !this.unused.has(id));
		return ids.length > 0 ? findRows(this.sql, entity, ids) : [];
	}
}
