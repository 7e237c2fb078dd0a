import type { MerchantRule } from '../records';
import { opening, sameMerchant, sameSpelling } from './same-merchant';

export type Rule = Pick<MerchantRule, 'merchantKey' | 'expenseId' | 'updatedAt'>;

/** Equal stamps are settled by key, so the order of the rules never matters. */
const latestFirst = (a: Rule, b: Rule): number =>
	b.updatedAt - a.updatedAt || (a.merchantKey < b.merchantKey ? -1 : 1);

/** The expense that the user's assignments give this merchant, if they leave no doubt. */
export function learnedExpense(
	key: string,
	rules: readonly Rule[],
	isOffered: (expenseId: string) => boolean
): string | null {
	const start = opening(key);
	const near = rules.filter((rule) => opening(rule.merchantKey) === start);
	const fitting = near
		.filter((rule) => sameMerchant(key, rule.merchantKey) && isOffered(rule.expenseId))
		.sort(latestFirst);
	const latest = fitting[0];
	if (latest === undefined) return null;
	if (fitting.every((rule) => rule.expenseId === latest.expenseId)) return latest.expenseId;

	const same = (a: Rule, b: Rule) => sameMerchant(a.merchantKey, b.merchantKey);
	// "othaim ma" may have been taught for OTHAIM MARKETS or for OTHAIM MALL.
	const fitsAnother = (rule: Rule) =>
		near.some((other) => same(rule, other) && !sameMerchant(key, other.merchantKey));
	const oneMerchant = fitting.every((a) => fitting.every((b) => same(a, b)));
	const winner = fitting.find(
		(rule) => sameSpelling(key, rule.merchantKey) || (oneMerchant && !fitsAnother(rule))
	);
	return winner?.expenseId ?? null;
}
