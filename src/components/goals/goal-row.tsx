import { router } from 'expo-router';

import { expenseIcon } from '@/components/expense/expense-icon';
import { OutOf } from '@/components/plan/budget-meter';
import { IconDisc } from '@/components/ui/icon';
import { Box, Touch } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import type { TrackedGoal } from '@/db/goals';
import { useLocale } from '@/hooks/use-locale';

import { GOAL_TONES, GoalMeter, goalName, progressWords } from './goal-meter';

export function GoalRow({ tracked }: { tracked: TrackedGoal }) {
	const locale = useLocale();
	const { t, amount, facts } = locale;
	const { goal, expense, contributed, capital, status } = tracked;
	const name = goalName(locale, tracked);
	const figures =
		capital === null
			? amount(contributed)
			: t('common.outOf', { actual: amount(contributed), planned: amount(capital) });
	return (
		<Touch
			aria-label={facts(name, figures, progressWords(locale, tracked))}
			onPress={() => router.navigate({ pathname: '/goal/[id]', params: { id: goal.id } })}
			className="flex-row items-center gap-3 border-b border-line px-gutter py-3 active:bg-band"
		>
			<IconDisc
				name={expense ? expenseIcon(expense) : 'flag-outline'}
				tone={GOAL_TONES[status]}
			/>
			<Box className="flex-1 gap-1">
				<Box className="flex-row flex-wrap items-baseline justify-between gap-x-3">
					<Text weight="semibold" numberOfLines={2} className="shrink">
						{name}
					</Text>
					{capital === null ? (
						<Text weight="semibold">{figures}</Text>
					) : (
						<OutOf actual={contributed} planned={capital} />
					)}
				</Box>
				<GoalMeter tracked={tracked} />
			</Box>
		</Touch>
	);
}
