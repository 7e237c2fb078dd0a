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

export const transactionForm = (currency: Currency) =>
	z.object({
		amount: z.string().transform((text, context) => {
			const size = amountText(currency).safeParse(withRefundSign(text, false));
			if (size.success) return isRefundText(text) ? -size.data : size.data;
			context.addIssue({ code: 'custom', message: size.error.issues[0]?.message });
			return z.NEVER;
		}),
		merchant: lineText,
		day: dayText,
		expenseId: z.string().nullable(),
	});

export type TransactionValues = z.input<ReturnType<typeof transactionForm>>;
export type ValidTransaction = z.output<ReturnType<typeof transactionForm>>;
export type MatchData = { expenses: readonly Expense[]; rules: readonly MerchantRule[] };

export function suggestionsFor(merchant: string, { expenses, rules }: MatchData): Suggestion[] {
	return suggestExpenses(
		merchant,
		expenses.filter((expense) => !expense.archived),
		rules
	);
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
