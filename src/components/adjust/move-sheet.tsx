import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Change } from '@/components/ui/change';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { AmountField } from '@/components/ui/form-fields';
import { Icon } from '@/components/ui/icon';
import { Box } from '@/components/ui/primitives';
import { GoneScreen, Page } from '@/components/ui/screen';
import { Selectable } from '@/components/ui/selectable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { moveBudget } from '@/db/budget-lines';
import {
	bestSource,
	budgetSources,
	shortfall,
	suggestedAmount,
	type BudgetSource,
} from '@/domain/adjust';
import { expectedEnd, type ExpenseStatus } from '@/domain/expense-status';
import { amountText } from '@/domain/form-rules';
import { ceilToUnit, formatAmount } from '@/domain/money';
import { statusOf, type MonthSummary } from '@/domain/month-summary';
import { useAction } from '@/hooks/use-action';
import { useEditor } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';
import { useMonthOnce } from '@/hooks/use-month';
import { useSettings } from '@/hooks/use-settings';
import { useShownMonth } from '@/hooks/use-today';
import { database } from '@/store/database';
import { toast } from '@/store/toast';

function SourceRow({
	source,
	chosen,
	onPress,
}: {
	source: BudgetSource;
	chosen: boolean;
	onPress: () => void;
}) {
	const { t, amount } = useLocale();
	const room = !source.row ? 'free' : source.spare > 0 ? 'spare' : 'left';
	return (
		<Selectable
			role="radio"
			aria-checked={chosen}
			onPress={onPress}
			className="min-h-14 flex-row items-center gap-3 border-b border-line py-2 active:opacity-60"
		>
			<Icon
				name={chosen ? 'radio-button-on' : 'radio-button-off'}
				tone={chosen ? 'brand' : 'soft'}
				size={22}
			/>
			<Box className="flex-1">
				<Text weight="medium">{source.row?.expense.name ?? t('adjust.unplanned')}</Text>
				<Text size="small" tone="soft">
					{t(`adjust.${room}`, { amount: amount(source.spare || source.available) })}
				</Text>
			</Box>
		</Selectable>
	);
}

type Props = {
	summary: MonthSummary;
	target: ExpenseStatus;
	need: number;
	sources: BudgetSource[];
	first: BudgetSource;
};

function MoveForm({ summary: { month }, target, need, sources, first }: Props) {
	const locale = useLocale();
	const { t } = locale;
	const { id, name } = target.expense;
	const [source, setSource] = useState(first);
	const movable = amountText(useSettings().currency).refine(
		(value) => value <= source.available,
		'moreThanAvailable'
	);
	const form = useForm({
		resolver: zodResolver(z.object({ amount: movable })),
		defaultValues: { amount: formatAmount(suggestedAmount(need, first)) },
	});
	const { control } = form;
	const { isDirty } = useFormState({ control });
	const editor = useEditor(isDirty);
	const act = useAction();
	const moving = movable.safeParse(useWatch({ control, name: 'amount' })).data ?? 0;
	const stillShort = expectedEnd(target) - target.planned - moving;
	const sourceBudget = source.row?.planned ?? source.available;

	const save = () =>
		editor.submit(form, async ({ amount }) => {
			const from = source.row?.expense.id ?? null;
			await database().write((writer) => moveBudget(writer, { month, from, to: id, amount }));
			const undo = async () => {
				await database().write((writer) =>
					moveBudget(writer, { month, from: id, to: from, amount })
				);
				toast({ message: t('adjust.undone') });
			};
			toast({
				message: t('adjust.moved', { amount: locale.amount(amount), name }),
				action: { label: t('common.undo'), onPress: () => act(undo) },
			});
		});
	const choose = (chosen: BudgetSource) => {
		setSource(chosen);
		if (!isDirty) form.reset({ amount: formatAmount(suggestedAmount(need, chosen)) });
	};

	return (
		<Sheet
			title={t('adjust.title', { name })}
			saveLabel={t('adjust.move')}
			onSave={save}
			failed={editor.failed}
		>
			<AmountField
				control={control}
				name="amount"
				label={t('common.amount')}
				selectTextOnFocus
			/>
			<Field
				label={t('adjust.preview')}
				hint={t('adjust.thisMonthOnly', { month: locale.month(month) })}
			>
				<Box className="gap-1 rounded-xl bg-band p-3">
					<Change name={name} before={target.planned} after={target.planned + moving} />
					<Change
						name={source.row?.expense.name ?? t('adjust.unplanned')}
						before={sourceBudget}
						after={sourceBudget - moving}
					/>
					{stillShort > 0 && (
						<Text size="small" tone="caution">
							{t('adjust.stillShort', {
								amount: locale.amount(ceilToUnit(stillShort)),
							})}
						</Text>
					)}
				</Box>
			</Field>
			<Field label={t('adjust.from')}>
				<Box role="radiogroup" aria-label={t('adjust.from')}>
					{sources.map((other) => (
						<SourceRow
							key={other.row?.expense.id ?? ''}
							source={other}
							chosen={other.row === source.row}
							onPress={() => choose(other)}
						/>
					))}
				</Box>
			</Field>
		</Sheet>
	);
}

export function MoveSheet() {
	const { t } = useLocale();
	const { to } = useLocalSearchParams<{ to: string }>();
	const summary = useMonthOnce(useShownMonth());
	if (!summary) return <Page />;
	const target = statusOf(summary, to);
	if (!target) return <GoneScreen />;

	const need = shortfall(target, summary.thresholdPct);
	const sources = budgetSources(summary, target);
	const first = bestSource(need, sources);
	if (first)
		return (
			<MoveForm
				summary={summary}
				target={target}
				need={need}
				sources={sources}
				first={first}
			/>
		);
	return (
		<Sheet title={t('adjust.title', { name: target.expense.name })}>
			<EmptyState
				icon="swap-horizontal-outline"
				title={t('adjust.none')}
				message={t('adjust.noneHint')}
			>
				<Button
					label={t('adjust.editBudget')}
					onPress={() =>
						router.replace({ pathname: '/edit/expense', params: { id: to } })
					}
				/>
			</EmptyState>
		</Sheet>
	);
}
