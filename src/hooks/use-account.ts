import { useEffect } from 'react';

import { useAccountState, watchAccount } from '@/store/account';

/** The account and how its sync stands. The first use starts the sync. */
export function useAccount() {
	useEffect(watchAccount, []);
	return useAccountState();
}
