import { Band } from '@/components/ui/band';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { readGoals, type TrackedGoal } from '@/db/goals';
import { useLocale } from '@/hooks/use-locale';
import { useRead } from '@/hooks/use-read';

import { GoalRow } from './goal-row';
import { useNewGoal } from './use-new-goal';

const STATUSES = ['active', 'achieved', 'archived'] as const;

function Section({ title, goals }: { title: string; goals: TrackedGoal[] }) {
	if (goals.length === 0) return null;
	return (
		<>
			<Band title={title} />
			{goals.map((tracked) => (
				<GoalRow key={tracked.goal.id} tracked={tracked} />
			))}
		</>
	);
}

export function GoalsScreen() {
	const { t } = useLocale();
	const goals = useRead(['goals'], readGoals);
	const newGoal = useNewGoal();
	return (
		<Screen
			title={t('common.tabs.goals')}
			actions={
				<IconButton icon="add" tone="brand" label={t('goals.add')} onPress={newGoal} />
			}
		>
			{goals && (
				<ScrollBody>
					{goals.length === 0 && (
						<EmptyState
							icon="flag-outline"
							title={t('goals.empty.title')}
							message={t('goals.empty.message')}
						>
							<Button label={t('goals.make')} onPress={newGoal} />
						</EmptyState>
					)}
					{STATUSES.map((status) => (
						<Section
							key={status}
							title={t(`goals.section.${status}`)}
							goals={goals.filter((tracked) => tracked.status === status)}
						/>
					))}
					<Text size="tiny" tone="soft" centred={goals.length === 0} className="p-gutter">
						{t('common.disclaimer')}
					</Text>
				</ScrollBody>
			)}
		</Screen>
	);
}
