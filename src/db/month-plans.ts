import { and, desc, lte } from 'drizzle-orm';

import type { Month } from '@/domain/calendar';
import type { MonthPlan } from '@/domain/records';

import { keptRead, until } from './kept-reads';
import { isLive, selectRows, type Sql } from './rows';
import { monthPlans } from './schema';
import type { Writer } from './writer';

/** The month's own plan or, failing that, the latest one before it. */
export async function readLatestPlan(db: Sql, month: Month): Promise<MonthPlan | null> {
	const [plan] = await keptRead(db, `plan ${month}`, until('monthPlan'), () =>
		selectRows(db, 'monthPlan', and(isLive(monthPlans), lte(monthPlans.id, month)), {
			orderBy: [desc(monthPlans.id)],
			limit: 1,
		})
	);
	return plan ?? null;
}

export function saveSalary(
	writer: Writer,
	plan: Pick<MonthPlan, 'month' | 'salaryAmount' | 'salaryDate'>
): Promise<void> {
	return writer.save('monthPlan', [{ id: plan.month, ...plan }]);
}
