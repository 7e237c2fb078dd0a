import { monthOf } from '@/domain/calendar';

import { openMonth } from './budget-lines';
import { learnRules } from './merchant-rules';
import { findRows } from './rows';
import type { Draft, Writer } from './writer';

/** With an id it is an edit. */
export type TransactionEdit = Omit<Draft<'transaction'>, 'id'> & { id?: string };

/** Saves transactions, opens their months, and learns from each new assignment. */
export async function saveTransactions(
	writer: Writer,
	edits: readonly TransactionEdit[]
): Promise<void> {
	const editedIds = edits.flatMap((edit) => edit.id ?? []);
	const stored = editedIds.length > 0 ? await findRows(writer.sql, 'transaction', editedIds) : [];
	const before = new Map(stored.map((row) => [row.id, row]));
	const drafts = edits.map((edit) => ({ ...edit, id: edit.id ?? writer.newId() }));

	await writer.save('transaction', drafts);
	const months = new Set(drafts.map((draft) => monthOf(draft.occurredAt)));
	for (const month of [...months].sort()) await openMonth(writer, month);
	await learnRules(
		writer,
		drafts.filter(({ id, expenseId, merchant }) => {
			const old = before.get(id);
			return old?.expenseId !== expenseId || old.merchant !== merchant;
		})
	);
}

/** Deletes a transaction, or brings it back. */
export function setTransactionDeleted(writer: Writer, id: string, deleted: boolean): Promise<void> {
	return writer.patch('transaction', [id], { deleted });
}
