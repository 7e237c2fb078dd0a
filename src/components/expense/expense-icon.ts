import { EXPENSE_ICONS, type ExpenseIcon } from '@/domain/match/topics';
import type { Expense } from '@/domain/records';

/** A newer release on another phone may store an icon that this one does not have. */
export const expenseIcon = ({ icon }: Pick<Expense, 'icon'>): ExpenseIcon =>
	EXPENSE_ICONS.find((known) => known === icon) ?? EXPENSE_ICONS[0];
