import { FlashList } from '@shopify/flash-list';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Band } from '@/components/ui/band';
import { Box } from '@/components/ui/primitives';
import { readTransactionPage, type PageEnd, type TransactionFilter } from '@/db/transaction-lists';
import { dayOf, monthOf, type Day } from '@/domain/calendar';
import type { Transaction } from '@/domain/records';
import { useAction } from '@/hooks/use-action';
import { useListTop } from '@/hooks/use-list-top';
import { useLocale } from '@/hooks/use-locale';
import { useMatchData } from '@/hooks/use-match-data';
import { useToday } from '@/hooks/use-today';
import { database } from '@/store/database';

import { ExpenseChooser } from './expense-chooser';
import { TransactionRow } from './transaction-row';
import { useRecordTransactions } from './use-record-transactions';

const PAGE_SIZE = 60;

function byDay(transactions: Transaction[]): (Day | Transaction)[] {
	return transactions.flatMap((transaction, index) => {
		const day = dayOf(transaction.occurredAt);
		return transactions[index - 1]?.occurredAt.startsWith(day)
			? [transaction]
			: [day, transaction];
	});
}

type Props = { filter: TransactionFilter; header?: ReactElement; empty: ReactElement };

/** Newest first under a band for each day, read a page at a time. */
export function TransactionList({ filter, header, empty }: Props) {
	const locale = useLocale();
	const today = useToday();
	const act = useAction({ overlap: true });
	const transactions = useRecordTransactions();
	const [reassigning, setReassigning] = useState<Transaction | null>(null);
	const known = useMatchData();
	const list = useListTop<Day | Transaction>(JSON.stringify(filter));
	const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
		queryKey: ['transactions', filter],
		queryFn: ({ pageParam }) =>
			database().read((db) => readTransactionPage(db, filter, PAGE_SIZE, pageParam)),
		initialPageParam: undefined as PageEnd | undefined,
		getNextPageParam: (page) => page[PAGE_SIZE - 1],
		placeholderData: keepPreviousData,
		subscribed: useIsFocused(),
	});
	const loaded = data && known ? byDay(data.pages.flat()) : undefined;

	return (
		<>
			<FlashList
				ref={list}
				data={loaded}
				keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
				getItemType={(item) => typeof item}
				maintainVisibleContentPosition={{ disabled: true }}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				onEndReached={() => hasNextPage && void fetchNextPage({ cancelRefetch: false })}
				onEndReachedThreshold={1}
				ListHeaderComponent={header}
				ListEmptyComponent={loaded && empty}
				ListFooterComponent={<Box className="h-16" />}
				renderItem={({ item }) =>
					typeof item === 'string' ? (
						<Band title={locale.day(item, today)} />
					) : (
						<TransactionRow
							transaction={item}
							expense={known?.expenses.find(
								(expense) => expense.id === item.expenseId
							)}
							onReassign={setReassigning}
							onDelete={({ id }) => act(() => transactions.remove(id))}
						/>
					)
				}
			/>
			{reassigning && (
				<ExpenseChooser
					chosen={reassigning.expenseId}
					month={monthOf(reassigning.occurredAt)}
					onChoose={(expenseId) =>
						act(() => transactions.save([{ ...reassigning, expenseId }]))
					}
					onClose={() => setReassigning(null)}
				/>
			)}
		</>
	);
}
