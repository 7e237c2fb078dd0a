import { openPaywall } from '@/components/paywall/locks';
import { Icon } from '@/components/ui/icon';
import { Box, Touch } from '@/components/ui/primitives';
import { Caption, Text } from '@/components/ui/text';
import { estimate, formatRate, MIDDLE, type GoalTerms } from '@/domain/goals';
import { useLocale } from '@/hooks/use-locale';

const ROW = 'min-h-12 flex-row items-center gap-2 border-b border-line px-gutter py-2';
const RATE = 'w-1/5';
const FIGURE = 'flex-1 items-end';

function ScenarioRow({
	terms,
	rate,
	middle,
	locked,
}: {
	terms: GoalTerms;
	rate: number;
	middle: boolean;
	locked: boolean;
}) {
	const { t, amount, facts } = useLocale();
	const percent = t('goals.percent', { percent: formatRate(rate) });
	const weight = middle ? 'semibold' : 'regular';
	const rateCell = (
		<Text weight={weight} tone={middle ? 'goal' : 'soft'} className={RATE}>
			{percent}
		</Text>
	);
	if (locked) {
		return (
			<Touch
				aria-label={facts(percent, t('goals.unlock'))}
				onPress={() => openPaywall('allScenarios')}
				className={`${ROW} justify-between active:bg-band`}
			>
				{rateCell}
				<Box className="shrink flex-row items-center gap-1.5">
					<Icon name="lock-closed-outline" tone="brand" size={15} />
					<Text size="small" weight="medium" tone="brand" className="shrink">
						{t('goals.unlock')}
					</Text>
				</Box>
			</Touch>
		);
	}
	const result = estimate(terms.monthlyTarget, rate, terms.horizonMonths);
	const figures = result
		? [amount(result.capital), amount(result.monthlySaving)]
		: [t('goals.unreachable')];
	const spoken = result
		? t('goals.scenarioWords', {
				capital: amount(result.capital),
				saving: amount(result.monthlySaving),
			})
		: t('goals.unreachable');
	return (
		<Box accessible role="group" aria-label={facts(percent, spoken)} className={ROW}>
			{rateCell}
			{figures.map((figure, index) => (
				<Box key={index} className={FIGURE}>
					<Text weight={weight} className="max-w-full">
						{figure}
					</Text>
				</Box>
			))}
		</Box>
	);
}

/** The capital and the monthly saving of each scenario that the tier unlocks. */
export function ScenarioTable({
	terms,
	allScenarios,
}: {
	terms: GoalTerms;
	allScenarios: boolean;
}) {
	const { t } = useLocale();
	return (
		<Box>
			<Box aria-hidden className="flex-row gap-2 bg-band px-gutter py-2">
				<Caption className={RATE}>{t('goals.return')}</Caption>
				{[t('goals.capital'), t('goals.saving')].map((title) => (
					<Box key={title} className={FIGURE}>
						<Caption className="max-w-full">{title}</Caption>
					</Box>
				))}
			</Box>
			{terms.scenarios.map((rate, index) => (
				<ScenarioRow
					key={index}
					terms={terms}
					rate={rate}
					middle={index === MIDDLE}
					locked={!allScenarios && index !== MIDDLE}
				/>
			))}
			<Text size="tiny" tone="soft" className="px-gutter py-3">
				{`${t('goals.fromZero', { count: terms.horizonMonths })} ${t('common.disclaimer')}`}
			</Text>
		</Box>
	);
}
