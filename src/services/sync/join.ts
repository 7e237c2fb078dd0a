import type { Database } from '@/db/database';
import { hasBudget, joinAccount } from '@/db/merge';
import { readAccount, rowsOf } from '@/db/sync-state';
import { readUser, type UserSettings } from '@/db/users';
import type { Currency } from '@/domain/money';
import type { Op, PullReply } from '@/domain/sync-contract';

import type { AccountApi } from './api';

/** What joining an account needs of the person who signed in. */
export type JoinQuestions = {
	/** Null calls the sign-in off. */
	localData(): Promise<'merge' | 'discard' | null>;
	acceptCurrency(currencies: { local: Currency; account: Currency }): Promise<boolean>;
	/** False once they have left the sign-in screen. */
	stillWanted(): boolean;
	firstSettings?: Partial<UserSettings>;
};

async function pullEverything(api: AccountApi): Promise<PullReply> {
	// A row that changes between two pages comes twice, and the later one is the newer.
	const latest = new Map<string, Op>();
	let page: PullReply = { changes: [], cursor: 0, more: true };
	while (page.more) {
		page = await api.pull(page.cursor);
		for (const op of page.changes) latest.set(`${op.entity} ${op.row.id}`, op);
	}
	return { ...page, changes: [...latest.values()] };
}

/**
 * Makes the database the signed-in account's, in one transaction, and gives false if the user backs
 * out. It uploads nothing, and a failure changes nothing.
 */
export async function join(
	database: Database,
	api: AccountApi,
	questions: JoinQuestions
): Promise<boolean> {
	const { session } = api;
	if ((await database.read(readAccount))?.accountId === session.accountId) return true;
	if (!questions.stillWanted()) return false;

	const choice = (await database.read(hasBudget)) ? await questions.localData() : 'discard';
	if (!choice) return false;
	const merge = choice === 'merge';
	const pulled = await pullEverything(api);
	if (!questions.stillWanted()) return false;

	const local = (await database.read(readUser))?.currency;
	const account = rowsOf('user', pulled.changes)[0]?.currency;
	const differ = merge && local && account && local !== account;
	if (differ && !(await questions.acceptCurrency({ local, account }))) return false;

	const { firstSettings } = questions;
	await database.write((writer) =>
		joinAccount(writer, { session, pulled, merge, firstSettings })
	);
	return true;
}
