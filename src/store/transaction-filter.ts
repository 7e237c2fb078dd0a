import { router } from 'expo-router';
import { create } from 'zustand';

import type { TransactionFilter } from '@/db/transaction-lists';

/** In memory, not in the address, so that a search for a merchant leaves no trace. */
export const useTransactionFilter = create<TransactionFilter>(() => ({}));

let linked: TransactionFilter | undefined;

export function showTransactions(filter: TransactionFilter): void {
	linked = filter;
	useTransactionFilter.setState(filter, true);
	router.navigate('/transactions');
}

/** A filter that a link set was for that visit. One that the user chose stays. */
export function dropLinkedFilter(): void {
	if (useTransactionFilter.getState() === linked) useTransactionFilter.setState({}, true);
}
