import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Box } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { guessIcon } from '@/domain/match/topics';
import type { MonthSummary } from '@/domain/month-summary';
import { STARTERS } from '@/domain/starters';
import { useLocale } from '@/hooks/use-locale';

function StarterPicker() {
	const { t } = useLocale();
	const [chosen, setChosen] = useState<string[]>([]);
	return (
		<>
			<Text size="small" tone="soft">
				{t('plan.starters.hint')}
			</Text>
			<ChipRow>
				{STARTERS.map(({ topic }) => {
					const name = t(`expense.topics.${topic}`);
					const selected = chosen.includes(topic);
					const toggle = () =>
						setChosen(
							selected
								? chosen.filter((other) => other !== topic)
								: [...chosen, topic]
						);
					return (
						<Chip
							key={topic}
							role="checkbox"
							label={name}
							icon={selected ? 'checkmark' : guessIcon(name)}
							selected={selected}
							onPress={toggle}
						/>
					);
				})}
			</ChipRow>
			{chosen.length > 0 && (
				<Button
					className="self-start"
					label={t('plan.starters.next')}
					onPress={() =>
						router.navigate({
							pathname: '/edit/starters',
							params: { topics: chosen.join() },
						})
					}
				/>
			)}
		</>
	);
}

export function EmptyPlan({ summary }: { summary: MonthSummary }) {
	const { t } = useLocale();
	return (
		<Box className="gap-2.5 border-t border-line p-gutter">
			<Text size="lead" weight="semibold">
				{t('plan.empty')}
			</Text>
			{summary.idle.length === 0 && <StarterPicker />}
		</Box>
	);
}
