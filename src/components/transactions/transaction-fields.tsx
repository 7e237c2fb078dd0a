import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { Checkbox } from '@/components/ui/checkbox';
import { Chip, ChipRow } from '@/components/ui/chip';
import { AmountField, DateField, TextField } from '@/components/ui/form-fields';
import { Box } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { monthOf, type Day } from '@/domain/calendar';
import { dayText } from '@/domain/form-rules';
import type { Transaction } from '@/domain/records';
import {
	isRefundText,
	resolveExpense,
	transactionForm,
	withRefundSign,
	type MatchData,
	type TransactionValues,
	type ValidTransaction,
} from '@/domain/transaction-form';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';

import { EffectPreview } from './effect-preview';
import { ExpensePicker } from './expense-picker';

export type TransactionFormHandle = UseFormReturn<TransactionValues, unknown, ValidTransaction>;

export function useTransactionForm(defaultValues: TransactionValues): TransactionFormHandle {
	return useForm({
		resolver: zodResolver(transactionForm(useSettings().currency)),
		defaultValues,
	});
}

type Props = {
	form: TransactionFormHandle;
	known: MatchData;
	/** The stored transaction that is being edited. */
	edited?: Transaction;
	cautions?: Partial<Record<'amount' | 'merchant' | 'date', string>>;
	dateHint?: string;
	/** Other readings of the date, each offered in one tap. */
	otherDays?: Day[];
	autoFocus?: boolean;
};

/** The fields that a manual transaction and a pasted one share. */
export function TransactionFields({
	form,
	known,
	edited,
	cautions,
	dateHint,
	otherDays = [],
	autoFocus,
}: Props) {
	const locale = useLocale();
	const { t } = locale;
	const today = useToday();
	const { currency } = useSettings();
	const { control } = form;
	const [amount, merchant, day, expenseId] = useWatch({
		control,
		name: ['amount', 'merchant', 'day', 'expenseId'],
	});
	const set = (name: keyof TransactionValues, value: string | null) =>
		form.setValue(name, value, { shouldDirty: true, shouldValidate: name === 'day' });

	const month = monthOf(dayText.safeParse(day).data ?? today);
	const savedMonth = edited && monthOf(edited.occurredAt);
	const isElsewhere = month !== monthOf(today) && month !== savedMonth;
	const elsewhere = isElsewhere && t('transactions.otherMonth', { month: locale.month(month) });
	const dateCaution = [cautions?.date, elsewhere].filter(Boolean).join(' ');
	const offeredDays = otherDays.filter((other) => other !== day);
	const assigned = resolveExpense({ merchant, expenseId }, known);
	const counted = edited?.expenseId === assigned && savedMonth === month ? edited.amount : 0;
	const change =
		(transactionForm(currency).shape.amount.safeParse(amount).data ?? counted) - counted;

	return (
		<>
			<AmountField
				control={control}
				name="amount"
				label={t('common.amount')}
				caution={cautions?.amount}
				autoFocus={autoFocus}
			/>
			<TextField
				control={control}
				name="merchant"
				label={t('transactions.merchant')}
				caution={cautions?.merchant}
				autoCorrect={false}
				autoComplete="off"
			/>
			<Box className="gap-2.5">
				<ExpensePicker
					merchant={merchant}
					month={month}
					known={known}
					value={expenseId}
					onChange={(id) => set('expenseId', id)}
				/>
				{assigned === null && (
					<Text size="small" tone="soft">
						{t('transactions.willBeUnassigned')}
					</Text>
				)}
				{assigned !== null && change !== 0 && (
					<EffectPreview expenseId={assigned} month={month} change={change} />
				)}
			</Box>
			<Box className="gap-2">
				<DateField
					control={control}
					name="day"
					label={t('common.date')}
					hint={dateHint}
					caution={dateCaution || undefined}
				/>
				{(isElsewhere || offeredDays.length > 0) && (
					<ChipRow>
						{offeredDays.map((other) => (
							<Chip
								key={other}
								label={t('paste.otherDate', { date: locale.fullDay(other) })}
								onPress={() => set('day', other)}
							/>
						))}
						{isElsewhere && (
							<Chip
								icon="today-outline"
								label={t('transactions.useToday')}
								onPress={() => set('day', today)}
							/>
						)}
					</ChipRow>
				)}
			</Box>
			<Checkbox
				label={t('transactions.isRefund')}
				hint={t('transactions.refundHint')}
				checked={isRefundText(amount)}
				onChange={(refund) => set('amount', withRefundSign(amount, refund))}
			/>
		</>
	);
}
