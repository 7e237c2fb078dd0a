import { readExpenses } from '@/db/expenses';
import { readRules } from '@/db/merchant-rules';

import { useRead } from './use-read';

/** The user's expenses, archived ones too, and what was learned about their merchants. */
export function useMatchData() {
	return useRead(['match'], async (db) => ({
		expenses: await readExpenses(db),
		rules: await readRules(db),
	}));
}
