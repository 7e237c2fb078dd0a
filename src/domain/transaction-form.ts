import { z } from 'zod';

import { dayText, lineText, amountText } from './form-rules';
import { suggestExpenses, type Suggestion } from './match/suggest';
import type { Currency } from './money';
import type { Expense, MerchantRule } from './records';

const MINUS = /^[\s\p{Cf}]*[-−–]/u;

/** A refund is an amount with a minus sign, so the sign and the checkbox cannot disagree. */
export const isRefundText = (amount: string): boolean => MINUS.test(amount);
export const withRefundSign = (amount: string, refund: boolean): string =>
	(refund ? '-' : '') + amount.replace(MINUS, '');

/** The value of `expenseId` until the user chooses. Null is their choice of no expense. */
export const SUGGESTED = '';

const buildForm = (currency: Currency) => {
	const unsigned = amountText(currency);
	return z.object({
		amount: z.string().transform((text, context) => {
			const size = unsigned.safeParse(withRefundSign(text, false));
			if (size.success) return isRefundText(text) ? -size.data : size.data;
			context.addIssue({ code: 'custom', message: size.error.issues[0]?.message });
			return z.NEVER;
		}),
		merchant: lineText,
		day: dayText,
		expenseId: z.string().nullable(),
	});
};
const forms: Partial<Record<Currency, ReturnType<typeof buildForm>>> = {};

/** Built once, since it is used at every key. */
export const transactionForm = (currency: Currency) => (forms[currency] ??= buildForm(currency));

export type TransactionValues = z.input<ReturnType<typeof transactionForm>>;
export type ValidTransaction = z.output<ReturnType<typeof transactionForm>>;
export type MatchData = { expenses: readonly Expense[]; rules: readonly MerchantRule[] };

const lastAsked = new WeakMap<MatchData, { merchant: string; suggestions: Suggestion[] }>();

/** A form asks several times about one merchant, so the last answer is kept. */
export function suggestionsFor(merchant: string, known: MatchData): readonly Suggestion[] {
	const last = lastAsked.get(known);
	if (last?.merchant === merchant) return last.suggestions;
	const open = known.expenses.filter((expense) => !expense.archived);
	const suggestions = suggestExpenses(merchant, open, known.rules);
	lastAsked.set(known, { merchant, suggestions });
	return suggestions;
}

/** The expense that saving would assign. */
export function resolveExpense(
	{ merchant, expenseId }: Pick<TransactionValues, 'merchant' | 'expenseId'>,
	known: MatchData
): string | null {
	return expenseId === SUGGESTED
		? (suggestionsFor(merchant, known)[0]?.expenseId ?? null)
		: expenseId;
}
