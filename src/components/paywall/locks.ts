import { router } from 'expo-router';

import type { Allowance } from '@/domain/tiers';

export const LOCKS = [
	'goals',
	'dailyChart',
	'exportMonths',
	'allScenarios',
] as const satisfies (keyof Allowance)[];
type Lock = (typeof LOCKS)[number];

export const paywallFor = (lock: Lock) => ({ pathname: '/paywall', params: { lock } });
export const openPaywall = (lock: Lock): void => router.navigate(paywallFor(lock));
