import { router } from 'expo-router';

import { openPaywall } from '@/components/paywall/locks';
import { countOpenGoals } from '@/db/goals';
import { useRead } from '@/hooks/use-read';
import { useSubscription } from '@/hooks/use-subscription';

/** Opens the editor, or the paywall at the tier's limit. The editor checks again. */
export function useNewGoal(expenseId?: string): () => void {
	const limit = useSubscription()?.allowance.goals ?? Infinity;
	const open = useRead(['open-goals'], countOpenGoals) ?? 0;
	return () =>
		open >= limit
			? openPaywall('goals')
			: router.navigate({ pathname: '/edit/goal', params: expenseId ? { expenseId } : {} });
}
