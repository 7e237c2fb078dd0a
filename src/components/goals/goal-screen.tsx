import { router, useLocalSearchParams } from 'expo-router';

import { openPaywall } from '@/components/paywall/locks';
import { OutOf } from '@/components/plan/budget-meter';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Box } from '@/components/ui/primitives';
import { GoneScreen, Page, Screen, ScrollBody } from '@/components/ui/screen';
import { Caption, Text } from '@/components/ui/text';
import { archiveGoal, readGoal, unarchiveGoal } from '@/db/goals';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { useRead } from '@/hooks/use-read';
import { useSettings } from '@/hooks/use-settings';
import { useSubscription } from '@/hooks/use-subscription';
import { database } from '@/store/database';
import { toast } from '@/store/toast';

import { ContributionList } from './contribution-list';
import { GoalMeter, goalName } from './goal-meter';
import { ScenarioTable } from './scenario-table';

export function GoalScreen() {
	const locale = useLocale();
	const { t } = locale;
	const { id } = useLocalSearchParams<{ id: string }>();
	const { currency } = useSettings();
	const tracked = useRead(['goal', id], (db) => readGoal(db, id));
	const allowance = useSubscription()?.allowance;
	const act = useAction();
	if (tracked === null) return <GoneScreen />;
	if (!tracked || !allowance) return <Page />;
	const { goal, expense, contributed, capital, status } = tracked;

	const archive = async () => {
		await database().write((writer) => archiveGoal(writer, id));
		toast({ message: t('goals.archivedNotice') });
	};
	const unarchive = async () => {
		const done = await database().write((writer) => unarchiveGoal(writer, id, allowance.goals));
		if (!done) openPaywall('goals');
	};

	return (
		<Screen
			back
			title={goalName(locale, tracked)}
			actions={
				<Button
					kind="link"
					label={t('common.edit')}
					className="px-2.5"
					onPress={() => router.navigate({ pathname: '/edit/goal', params: { id } })}
				/>
			}
		>
			<ScrollBody>
				<Box className="gap-3 p-gutter">
					<Box className="gap-1">
						<Caption>
							{locale.facts(t('goals.contributed'), locale.currency(currency))}
						</Caption>
						{capital === null ? (
							<Text size="hero" weight="semibold">
								{locale.amount(contributed)}
							</Text>
						) : (
							<OutOf size="hero" actual={contributed} planned={capital} />
						)}
						<GoalMeter tracked={tracked} />
					</Box>
					<Text size="tiny" tone="soft">
						{t('goals.withoutGrowth')}
					</Text>
					{status !== 'archived' && (
						<Button
							icon="add"
							label={t('goals.contribute')}
							onPress={() =>
								router.navigate({
									pathname: '/edit/contribution',
									params: { goalId: id },
								})
							}
						/>
					)}
					{status === 'archived' &&
						(expense ? (
							<Button
								kind="secondary"
								label={t('goals.unarchive')}
								onPress={() => act(unarchive)}
							/>
						) : (
							<Notice message={t('goals.expenseDeleted')} />
						))}
				</Box>
				<ScenarioTable terms={goal} allScenarios={allowance.allScenarios} />
				<ContributionList goalId={id} />
				{status !== 'archived' && (
					<Button
						kind="quiet"
						icon="archive-outline"
						label={t('goals.archive')}
						className="mt-3 self-center"
						onPress={() => act(archive)}
					/>
				)}
			</ScrollBody>
		</Screen>
	);
}
