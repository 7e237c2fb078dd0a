import { mergeAdditions, type Ledger } from '@/domain/merge';
import { ENTITIES, type Entity, type Row } from '@/domain/records';
import type { PullReply, Session } from '@/domain/sync-contract';

import { forgetReads } from './kept-reads';
import { isLive, selectRows, type Sql } from './rows';
import { pendingOps, syncState, TABLES } from './schema';
import { acceptPull, rowsOf } from './sync-state';
import { readUser, saveSettings, type UserSettings } from './users';
import type { Writer } from './writer';

/** Whether there is anything to merge. Settings alone are not worth a question. */
export async function hasBudget(db: Sql): Promise<boolean> {
	for (const entity of ['monthPlan', 'expense', 'transaction', 'goal'] as const) {
		const found = await selectRows(db, entity, isLive(TABLES[entity]), {
			orderBy: [],
			limit: 1,
		});
		if (found.length > 0) return true;
	}
	return false;
}

async function ledgerOf(read: (entity: Entity) => Row[] | Promise<Row[]>): Promise<Ledger> {
	const entries = [];
	for (const entity of ENTITIES) entries.push([entity, await read(entity)]);
	return Object.fromEntries(entries) as Ledger;
}

type Joining = {
	session: Session;
	/** Everything that the account holds. */
	pulled: PullReply;
	/** Otherwise the device's rows are discarded. */
	merge: boolean;
	/** For an account that has no settings yet, on a device that has none either. */
	firstSettings?: Partial<UserSettings>;
};

/** Makes this the account's database, with a fresh queue that holds only what the device adds. */
export async function joinAccount(
	writer: Writer,
	{ session: { accountId, email }, pulled, merge, firstSettings = {} }: Joining
): Promise<void> {
	const db = writer.sql;
	const ownUser = await readUser(db);
	const additions =
		merge &&
		mergeAdditions(
			await ledgerOf((entity) => selectRows(db, entity)),
			await ledgerOf((entity) => rowsOf(entity, pulled.changes))
		);

	for (const table of [...Object.values(TABLES), pendingOps, syncState]) await db.delete(table);
	forgetReads(db);
	await db.insert(syncState).values({ accountId, email, cursor: 0 });
	await acceptPull(writer, pulled);
	if (!(await readUser(db))) await saveSettings(writer, ownUser ?? firstSettings);
	for (const entity of ENTITIES) {
		if (additions) writer.saveStamped(entity, additions[entity]);
		writer.changed.add(entity);
	}
}
