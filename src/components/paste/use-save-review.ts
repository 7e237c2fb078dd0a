import { useRecordTransactions } from '@/components/transactions/use-record-transactions';
import { toLocalTime } from '@/domain/calendar';
import { sum } from '@/domain/money';
import type { Reading } from '@/domain/paste/reading';
import { toTransaction } from '@/domain/review';
import { resolveExpense, type MatchData, type ValidTransaction } from '@/domain/transaction-form';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { confirm } from '@/store/dialog';

/** Saves reviewed messages in one transaction. False if the user does not confirm their refunds. */
export function useSaveReview(known: MatchData) {
	const { t, money } = useLocale();
	const { currency } = useSettings();
	const transactions = useRecordTransactions();
	return async (reviewed: { reading: Reading; values: ValidTransaction }[]): Promise<boolean> => {
		const refunds = reviewed.map(({ values }) => values.amount).filter((amount) => amount < 0);
		const confirmed =
			refunds.length === 0 ||
			(await confirm({
				title: t('paste.refundTitle', { count: refunds.length }),
				message: t('paste.refundMessage', { amount: money(-sum(refunds), currency) }),
				label: t('paste.refundConfirm'),
			}));
		if (!confirmed) return false;
		const now = toLocalTime(new Date());
		await transactions.save(
			reviewed.map(({ reading, values }) =>
				toTransaction(reading, { ...values, expenseId: resolveExpense(values, known) }, now)
			)
		);
		return true;
	};
}
