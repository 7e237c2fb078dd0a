import { Band } from '@/components/ui/band';
import { IconButton } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { readContributions, removeContribution } from '@/db/goals';
import type { Contribution } from '@/domain/goals';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { useRead } from '@/hooks/use-read';
import { database } from '@/store/database';
import { confirm } from '@/store/dialog';

export function ContributionList({ goalId }: { goalId: string }) {
	const { t, amount, facts, fullDay } = useLocale();
	const contributions = useRead(['contributions', goalId], (db) => readContributions(db, goalId));
	const act = useAction();
	const describe = (row: Contribution) => facts(amount(row.amount), fullDay(row.date));

	async function remove(row: Contribution) {
		const agreed = await confirm({
			title: t('goals.removeQuestion'),
			message: describe(row),
			label: t('goals.remove'),
			destructive: true,
		});
		if (agreed) await database().write((writer) => removeContribution(writer, row.id));
	}

	return (
		<>
			<Band title={t('goals.contributions')} />
			{contributions?.length === 0 && (
				<Text tone="soft" className="px-gutter py-3">
					{t('goals.noContributions')}
				</Text>
			)}
			{contributions?.map((row) => (
				<ListRow key={row.id} title={amount(row.amount)} detail={fullDay(row.date)}>
					<IconButton
						icon="trash-outline"
						tone="soft"
						label={facts(t('goals.remove'), describe(row))}
						onPress={() => act(() => remove(row))}
						className="-me-2.5"
					/>
				</ListRow>
			))}
		</>
	);
}
