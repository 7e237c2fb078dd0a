import { useLocalSearchParams } from 'expo-router';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { GoneScreen, Page } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { findRow, type Sql } from '@/db/rows';
import { dayOf, toLocalTime } from '@/domain/calendar';
import { formatAmount } from '@/domain/money';
import type { Transaction } from '@/domain/records';
import { resolveExpense, SUGGESTED, type MatchData } from '@/domain/transaction-form';
import { useEditor } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';
import { useMatchData } from '@/hooks/use-match-data';
import { useReadOnce } from '@/hooks/use-read';
import { useToday } from '@/hooks/use-today';

import { TransactionFields, useTransactionForm } from './transaction-fields';
import { useRecordTransactions } from './use-record-transactions';

type Start = { edited: Transaction | null; expenseId: string | null };

function TransactionForm({ edited, expenseId, known }: Start & { known: MatchData }) {
	const { t } = useLocale();
	const today = useToday();
	const form = useTransactionForm(
		edited
			? {
					amount: formatAmount(edited.amount),
					merchant: edited.merchant,
					day: dayOf(edited.occurredAt),
					expenseId,
				}
			: { amount: '', merchant: '', day: today, expenseId: expenseId ?? SUGGESTED }
	);
	const editor = useEditor(useFormState({ control: form.control }).isDirty);
	const transactions = useRecordTransactions();
	const save = () =>
		editor.submit(form, ({ day, ...values }) => {
			const base = edited ?? {
				occurredAt: toLocalTime(new Date()),
				timeKnown: false,
				source: 'manual' as const,
				parsedConfidence: null,
			};
			return transactions.save([
				{
					...base,
					...values,
					expenseId: resolveExpense(values, known),
					occurredAt: day + base.occurredAt.slice(10),
				},
			]);
		});
	return (
		<Sheet
			title={t(edited ? 'transactions.editTitle' : 'transactions.new')}
			onSave={save}
			failed={editor.failed}
		>
			<TransactionFields
				form={form}
				known={known}
				edited={edited ?? undefined}
				autoFocus={!edited}
			/>
			{edited && (
				<Button
					kind="danger"
					icon="trash-outline"
					label={t('transactions.delete')}
					onPress={() => editor.finish(() => transactions.remove(edited.id))}
				/>
			)}
		</Sheet>
	);
}

async function readStart(db: Sql, params: { id?: string; expenseId?: string }): Promise<Start> {
	const edited = params.id === undefined ? null : await findRow(db, 'transaction', params.id);
	const expense = await findRow(db, 'expense', edited?.expenseId ?? params.expenseId ?? '');
	return { edited, expenseId: expense?.id ?? null };
}

export function TransactionSheet() {
	const params = useLocalSearchParams<{ id?: string; expenseId?: string }>();
	const start = useReadOnce((db) => readStart(db, params));
	const known = useMatchData();
	if (!start || !known) return <Page />;
	return params.id !== undefined && !start.edited ? (
		<GoneScreen />
	) : (
		<TransactionForm {...start} known={known} />
	);
}
