import { router } from 'expo-router';
import { create } from 'zustand';

import type { TransactionFilter } from '@/db/transaction-lists';

/** In memory, not in the address, so that a search for a merchant leaves no trace. */
export const useTransactionFilter = create<TransactionFilter>(() => ({}));

export function showTransactions(filter: TransactionFilter): void {
	useTransactionFilter.setState(filter, true);
	router.navigate('/transactions');
}
