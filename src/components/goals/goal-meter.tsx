import { Icon } from '@/components/ui/icon';
import { Box } from '@/components/ui/primitives';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { TrackedGoal } from '@/db/goals';
import type { GoalProgress } from '@/domain/goals';
import { useLocale } from '@/hooks/use-locale';
import type { Locale } from '@/i18n/locales';

export const GOAL_TONES = { active: 'goal', achieved: 'good', archived: 'soft' } as const;

export const goalName = ({ t }: Locale, { name }: TrackedGoal): string =>
	name ?? t('goals.unnamed');

export function progressWords(
	{ t, facts }: Locale,
	{ capital, percent, status }: GoalProgress
): string {
	return facts(
		status !== 'active' && t(`goals.${status}`),
		capital === null ? t('goals.unreachable') : t('goals.percent', { percent })
	);
}

/** A goal's bar, and under it its state and the monthly amount that it covers. */
export function GoalMeter({ tracked }: { tracked: TrackedGoal }) {
	const locale = useLocale();
	const { contributed, capital, status, goal } = tracked;
	const tone = GOAL_TONES[status];
	return (
		<>
			<ProgressBar share={capital === null ? 0 : contributed / capital} tone={tone} />
			<Box className="flex-row flex-wrap justify-between gap-x-3">
				<Box className="shrink flex-row items-center gap-1">
					{status !== 'active' && (
						<Icon
							name={status === 'achieved' ? 'checkmark-circle' : 'archive'}
							tone={tone}
							size={14}
						/>
					)}
					<Text size="tiny" weight="medium" tone={tone} className="shrink">
						{progressWords(locale, tracked)}
					</Text>
				</Box>
				<Text size="tiny" tone="soft">
					{locale.t('goals.covers', { amount: locale.amount(goal.monthlyTarget) })}
				</Text>
			</Box>
		</>
	);
}
