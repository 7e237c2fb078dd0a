import { merchantKey } from '@/domain/match/merchant-key';
import type { MerchantRule, Transaction } from '@/domain/records';

import { readExpenses } from './expenses';
import { keptRead, type Follow } from './kept-reads';
import { selectRows, type Sql } from './rows';
import type { Writer } from './writer';

const followRules: Follow<MerchantRule[]> = (rules, change) => {
	if (change.entity !== 'merchantRule') return rules;
	const written = new Set(change.rows.map((rule) => rule.id));
	return [...rules.filter((rule) => !written.has(rule.id)), ...change.rows];
};

/** Deleted ones too. */
const readAllRules = (db: Sql) =>
	keptRead(db, 'rules', followRules, () => selectRows(db, 'merchantRule'));

export async function readRules(db: Sql): Promise<readonly MerchantRule[]> {
	const expenseIds = new Set((await readExpenses(db)).map((expense) => expense.id));
	return (await readAllRules(db)).filter(
		(rule) => !rule.deleted && expenseIds.has(rule.expenseId)
	);
}

/** Every assignment teaches its merchant's rule, and the last one wins. */
export async function learnRules(
	writer: Writer,
	assignments: readonly Pick<Transaction, 'merchant' | 'expenseId'>[]
): Promise<void> {
	const taught = new Map<string, string>();
	for (const { merchant, expenseId } of assignments) {
		const key = merchantKey(merchant);
		if (key !== '' && expenseId !== null) taught.set(key, expenseId);
	}
	await writer.save(
		'merchantRule',
		[...taught].map(([key, expenseId]) => ({ id: key, merchantKey: key, expenseId })),
		(await readAllRules(writer.sql)).filter((rule) => taught.has(rule.id))
	);
}
