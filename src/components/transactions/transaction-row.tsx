import { router } from 'expo-router';

import { expenseIcon } from '@/components/expense/expense-icon';
import { IconDisc } from '@/components/ui/icon';
import { Box } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import type { Expense, Transaction } from '@/domain/records';
import { useLocale } from '@/hooks/use-locale';

import { SwipeRow } from './swipe-row';

type Props = {
	transaction: Transaction;
	expense: Expense | undefined;
	onReassign: (transaction: Transaction) => void;
	onDelete: (transaction: Transaction) => void;
};

export function TransactionRow({ transaction, expense, onReassign, onDelete }: Props) {
	const { t, amount, facts, time } = useLocale();
	const isRefund = transaction.amount < 0;
	const merchant = transaction.merchant || t('transactions.noMerchant');
	const detail = facts(
		expense?.name ?? t('transactions.unassigned'),
		isRefund && t('transactions.refund'),
		transaction.timeKnown && time(transaction.occurredAt)
	);
	const edit = () =>
		router.navigate({ pathname: '/edit/transaction', params: { id: transaction.id } });
	return (
		// The key keeps a reused row from arriving already swiped open.
		<SwipeRow
			key={transaction.id}
			label={facts(merchant, amount(transaction.amount), detail)}
			onPress={edit}
			actions={[
				{ label: t('common.edit'), icon: 'pencil', tone: 'goal', run: edit },
				{
					label: t('transactions.reassign'),
					icon: 'swap-horizontal',
					tone: 'caution',
					run: () => onReassign(transaction),
				},
				{
					label: t('common.delete'),
					icon: 'trash-outline',
					tone: 'over',
					run: () => onDelete(transaction),
				},
			]}
		>
			<IconDisc
				name={expense ? expenseIcon(expense) : 'help-outline'}
				tone={expense ? 'good' : 'caution'}
				size={36}
			/>
			<Box className="flex-1">
				<Text
					weight="medium"
					tone={transaction.merchant ? 'ink' : 'soft'}
					numberOfLines={2}
				>
					{merchant}
				</Text>
				<Text size="small" tone={expense ? 'soft' : 'caution'} numberOfLines={2}>
					{detail}
				</Text>
			</Box>
			<Text weight="semibold" tone={isRefund ? 'good' : 'ink'}>
				{amount(transaction.amount)}
			</Text>
		</SwipeRow>
	);
}
