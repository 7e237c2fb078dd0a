import { useState } from 'react';

import { openPaywall } from '@/components/paywall/locks';
import { Chip } from '@/components/ui/chip';
import { Box } from '@/components/ui/primitives';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useLocale } from '@/hooks/use-locale';
import { useSubscription } from '@/hooks/use-subscription';

import { DailyChart } from './daily-chart';
import { MonthlyChart } from './monthly-chart';

export function ChartsScreen() {
	const { t } = useLocale();
	const unlocked = useSubscription()?.allowance.dailyChart;
	const [wantsDaily, setWantsDaily] = useState(false);
	const daily = wantsDaily && unlocked === true;

	// Until the tier is known, a tap on Daily could neither show the chart nor open the paywall.
	if (unlocked === undefined) return <Screen title={t('common.tabs.charts')} />;

	function showDaily() {
		setWantsDaily(true);
		if (!unlocked) openPaywall('dailyChart');
	}

	return (
		<Screen title={t('common.tabs.charts')}>
			<ScrollBody>
				<Box
					role="radiogroup"
					aria-label={t('charts.view')}
					className="flex-row flex-wrap gap-2 px-gutter py-3"
				>
					<Chip
						label={t('charts.monthly')}
						selected={!daily}
						onPress={() => setWantsDaily(false)}
					/>
					<Chip
						label={t('charts.daily')}
						icon={unlocked ? undefined : 'lock-closed-outline'}
						selected={daily}
						onPress={showDaily}
					/>
				</Box>
				{daily ? <DailyChart /> : <MonthlyChart />}
			</ScrollBody>
		</Screen>
	);
}
