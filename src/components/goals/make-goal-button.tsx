import { Button } from '@/components/ui/button';
import { useLocale } from '@/hooks/use-locale';

import { useNewGoal } from './use-new-goal';

export function MakeGoalButton({ expenseId }: { expenseId: string }) {
	const { t } = useLocale();
	const newGoal = useNewGoal(expenseId);
	return (
		<Button
			kind="secondary"
			small
			icon="flag-outline"
			label={t('goals.make')}
			onPress={newGoal}
		/>
	);
}
