import type { MerchantRule } from '../records';
import { sameMerchant, sameMerchantAs, sameSpelling } from './same-merchant';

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
	const fits = sameMerchantAs(key);
	const fitting = rules
		.filter((rule) => fits(rule.merchantKey) && isOffered(rule.expenseId))
		.sort(latestFirst);
	const latest = fitting[0];
	if (latest === undefined) return null;
	if (fitting.every((rule) => rule.expenseId === latest.expenseId)) return latest.expenseId;

	// "othaim ma" may have been taught for OTHAIM MARKETS or for OTHAIM MALL.
	const fitsAnother = (rule: Rule) => {
		const fitsRule = sameMerchantAs(rule.merchantKey);
		return rules.some(({ merchantKey }) => fitsRule(merchantKey) && !fits(merchantKey));
	};
	const oneMerchant = fitting.every((a) =>
		fitting.every((b) => sameMerchant(a.merchantKey, b.merchantKey))
	);
	const winner = fitting.find(
		(rule) => sameSpelling(key, rule.merchantKey) || (oneMerchant && !fitsAnother(rule))
	);
	return winner?.expenseId ?? null;
}
