import type { Month } from '@/domain/calendar';
import { guessIcon } from '@/domain/match/topics';
import type { Minor } from '@/domain/money';
import type { Expense } from '@/domain/records';

import { refreshFutureMonths, setBudget } from './budget-lines';
import { keptRead, until } from './kept-reads';
import { findRow, isLive, selectRows, type Sql } from './rows';
import { expenses } from './schema';
import type { Writer } from './writer';

/** Archived ones too, by name. */
export function readExpenses(db: Sql): Promise<readonly Expense[]> {
	return keptRead(db, 'expenses', until('expense'), async () => {
		const rows = await selectRows(db, 'expense', isLive(expenses));
		return rows.sort((one, other) =>
			one.name.toLowerCase() < other.name.toLowerCase() ? -1 : 1
		);
	});
}

export type ExpenseEdit = Pick<Expense, 'name' | 'type' | 'recurring'> &
	Partial<Pick<Expense, 'id' | 'notes' | 'icon' | 'archived'>> & { month: Month; budget: Minor };

/** Creates or edits an expense together with its budget for one month. Gives its id. */
export async function saveExpense(
	writer: Writer,
	{ month, budget, ...edit }: ExpenseEdit
): Promise<string> {
	const id = edit.id ?? writer.newId();
	const fresh = { notes: null, archived: false, icon: guessIcon(edit.name) };
	const stored = await findRow(writer.sql, 'expense', id);
	await writer.save('expense', [{ ...(stored ?? fresh), ...edit, id }]);
	await setBudget(writer, id, month, budget);
	return id;
}

export async function setArchived(writer: Writer, id: string, archived: boolean): Promise<void> {
	await writer.patch('expense', [id], { archived });
	await refreshFutureMonths(writer);
}

/**
 * Marks the expense alone, so that it cannot undo another phone's edits. Reads then treat its
 * transactions as unassigned, its goals as archived, and its lines and rules as gone.
 */
export function deleteExpense(writer: Writer, id: string): Promise<void> {
	return writer.patch('expense', [id], { deleted: true });
}
