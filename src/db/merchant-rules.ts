import { and, sql } from 'drizzle-orm';

import { merchantKey } from '@/domain/match/merchant-key';
import type { MerchantRule, Transaction } from '@/domain/records';

import { keptRead } from './kept-reads';
import { builtOnce, isLive, syncedColumns, type Sql } from './rows';
import { merchantRules } from './schema';
import type { Writer } from './writer';

const rulesInUse = builtOnce((db) => {
	const hasExpense = sql`${merchantRules.expenseId} in (select id from expenses where not deleted)`;
	return syncedColumns(db, 'merchantRule')
		.where(and(isLive(merchantRules), hasExpense))
		.prepare();
});

export function readRules(db: Sql): Promise<readonly MerchantRule[]> {
	return keptRead(
		db,
		'rules',
		['merchantRule', 'expense'],
		() => rulesInUse(db).all() as Promise<MerchantRule[]>
	);
}

/** Every assignment teaches its merchant's rule, and the last one wins. */
export function learnRules(
	writer: Writer,
	assignments: readonly Pick<Transaction, 'merchant' | 'expenseId'>[]
): Promise<void> {
	const taught = new Map<string, string>();
	for (const { merchant, expenseId } of assignments) {
		const key = merchantKey(merchant);
		if (key !== '' && expenseId !== null) taught.set(key, expenseId);
	}
	return writer.save(
		'merchantRule',
		[...taught].map(([key, expenseId]) => ({ id: key, merchantKey: key, expenseId }))
	);
}
