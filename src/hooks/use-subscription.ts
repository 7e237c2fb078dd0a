import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { allowanceOf, tierAt } from '@/domain/tiers';
import { subscriptions } from '@/store/subscription';

import { useToday } from './use-today';

async function readSubscription() {
	const entitlement = await subscriptions.getEntitlement();
	const now = Date.now();
	const tier = tierAt(entitlement, now);
	const expiresAt = tier === 'free' ? null : entitlement.expiresAt;
	return {
		tier,
		expiresAt,
		expired: expiresAt !== null && expiresAt < now,
		allowance: allowanceOf(tier),
	};
}

export type Subscription = Awaited<ReturnType<typeof readSubscription>>;

/** Time alone ends a tier, so it is checked each day and whenever a screen comes into view. */
export function useSubscription(): Subscription | undefined {
	return useQuery({
		queryKey: ['subscription', useToday()],
		queryFn: readSubscription,
		staleTime: 0,
		subscribed: useIsFocused(),
		placeholderData: keepPreviousData,
	}).data;
}
