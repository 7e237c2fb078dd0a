import { router } from 'expo-router';
import { useState } from 'react';

import { Button, IconButton } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchInput } from '@/components/ui/input';
import { MonthStepper } from '@/components/ui/month-stepper';
import { Box } from '@/components/ui/primitives';
import { Screen } from '@/components/ui/screen';
import { useLocale } from '@/hooks/use-locale';
import { useMatchData } from '@/hooks/use-match-data';
import { useShownMonth } from '@/hooks/use-today';
import { useTransactionFilter } from '@/store/transaction-filter';

import { ExpenseChooser } from './expense-chooser';
import { TransactionList } from './transaction-list';

const narrow = useTransactionFilter.setState;

function Filters() {
	const { t } = useLocale();
	const { search = '', month, expenseId } = useTransactionFilter();
	const shownMonth = useShownMonth();
	const [choosing, setChoosing] = useState(false);
	const expense = useMatchData()?.expenses.find(({ id }) => id === expenseId);
	const byExpense = typeof expenseId === 'string';
	return (
		<Box className="border-b border-line">
			<Box className="gap-2 px-gutter py-3">
				<SearchInput
					label={t('transactions.search')}
					value={search}
					onChangeText={(text) => narrow({ search: text })}
				/>
				<ChipRow>
					<Chip
						role="checkbox"
						label={t('transactions.unassigned')}
						selected={expenseId === null}
						onPress={() => narrow({ expenseId: expenseId === null ? undefined : null })}
					/>
					<Chip
						role="checkbox"
						label={t('transactions.byMonth')}
						selected={month !== undefined}
						onPress={() => narrow({ month: month ? undefined : shownMonth })}
					/>
					<Chip
						role="checkbox"
						label={expense?.name ?? t('transactions.byExpense')}
						icon={byExpense ? 'close' : undefined}
						selected={byExpense}
						onPress={() =>
							byExpense ? narrow({ expenseId: undefined }) : setChoosing(true)
						}
					/>
				</ChipRow>
			</Box>
			{month !== undefined && (
				<MonthStepper month={month} onChange={(next) => narrow({ month: next })} />
			)}
			{choosing && (
				<ExpenseChooser
					filtering
					chosen={expenseId}
					onChoose={(id) => narrow({ expenseId: id })}
					onClose={() => setChoosing(false)}
				/>
			)}
		</Box>
	);
}

export function TransactionsScreen() {
	const { t } = useLocale();
	const filter = useTransactionFilter();
	const filtered =
		Boolean(filter.search) || filter.month !== undefined || filter.expenseId !== undefined;
	const add = (
		<IconButton
			icon="add"
			tone="brand"
			label={t('transactions.add')}
			onPress={() => router.navigate('/edit/transaction')}
		/>
	);
	const allAssigned = filter.expenseId === null && !filter.search;
	const empty = filtered ? (
		<EmptyState
			icon={allAssigned ? 'checkmark-done' : 'search-outline'}
			title={t(allAssigned ? 'transactions.allAssigned' : 'transactions.noMatch')}
		>
			<Button
				kind="secondary"
				label={t('transactions.clear')}
				onPress={() => narrow({}, true)}
			/>
		</EmptyState>
	) : (
		<EmptyState
			icon="receipt-outline"
			title={t('transactions.empty')}
			message={t('transactions.emptyHint')}
		>
			<Button
				kind="secondary"
				label={t('transactions.add')}
				onPress={() => router.navigate('/edit/transaction')}
			/>
		</EmptyState>
	);
	return (
		<Screen title={t('common.tabs.transactions')} actions={add}>
			<TransactionList filter={filter} header={<Filters />} empty={empty} />
		</Screen>
	);
}
