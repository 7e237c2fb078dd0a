import { shiftMonth, type Month } from '@/domain/calendar';
import { HISTORY_MONTHS, type MonthRecords } from '@/domain/month-summary';

import { readLines } from './budget-lines';
import { readExpenses } from './expenses';
import { readLatestPlan } from './month-plans';
import type { Sql } from './rows';
import { readSpending } from './spending';

/** All that a month's figures and forecasts are worked out from. It writes nothing. */
export async function readMonth(db: Sql, month: Month, currentMonth: Month): Promise<MonthRecords> {
	const { lines, copies } = await readLines(db, month, currentMonth);
	return {
		month,
		opened: copies.length === 0,
		lines,
		latestPlan: await readLatestPlan(db, month),
		expenses: await readExpenses(db),
		spending: await readSpending(db, shiftMonth(month, -HISTORY_MONTHS), month),
	};
}
