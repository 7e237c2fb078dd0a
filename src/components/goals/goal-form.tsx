import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { openPaywall } from '@/components/paywall/locks';
import type { Option } from '@/components/ui/chip';
import { AmountField, SelectField, TextField } from '@/components/ui/form-fields';
import { Box } from '@/components/ui/primitives';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { saveGoal } from '@/db/goals';
import { amountText } from '@/domain/form-rules';
import { horizonText, rateText } from '@/domain/goal-rules';
import {
	DEFAULT_HORIZON_MONTHS,
	DEFAULT_SCENARIOS,
	formatRate,
	MIDDLE,
	type Goal,
} from '@/domain/goals';
import { formatAmount, type Minor } from '@/domain/money';
import type { Allowance } from '@/domain/tiers';
import { goBack, useEditor } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { database } from '@/store/database';

import { ScenarioTable } from './scenario-table';

type Choice = Option<string> & { budget: Minor };
type Props = { goal: Goal | undefined; choices: Choice[]; chosen: Choice; allowance: Allowance };

const EVERY_SCENARIO = [0, 1, 2] as const;
const typedAmount = (minor: Minor | undefined) => (minor ? formatAmount(minor) : '');

export function GoalForm({ goal, choices, chosen, allowance }: Props) {
	const { t } = useLocale();
	const { currency } = useSettings();
	const rate = rateText(t('goals.badRate'));
	const schema = z.object({
		expenseId: z.string(),
		monthlyTarget: amountText(currency),
		horizonMonths: horizonText(t('goals.badHorizon')),
		scenarios: z.tuple([rate, rate, rate]),
	});
	const [first, middle, last] = goal?.scenarios ?? DEFAULT_SCENARIOS;
	const form = useForm<z.input<typeof schema>, unknown, z.output<typeof schema>>({
		resolver: zodResolver(schema),
		defaultValues: {
			expenseId: chosen.value,
			monthlyTarget: typedAmount(goal?.monthlyTarget ?? chosen.budget),
			horizonMonths: String(goal?.horizonMonths ?? DEFAULT_HORIZON_MONTHS),
			scenarios: [formatRate(first), formatRate(middle), formatRate(last)],
		},
	});
	const { control } = form;
	const terms = schema.safeParse(useWatch({ control })).data;
	const amountIsOwn = useRef(goal !== undefined);
	const savedId = useRef<string | null>(null);
	const editor = useEditor(useFormState({ control }).isDirty, () =>
		goal
			? goBack()
			: router.replace({ pathname: '/goal/[id]', params: { id: savedId.current } })
	);

	function followBudget(expenseId: string) {
		if (amountIsOwn.current) return;
		form.setValue(
			'monthlyTarget',
			typedAmount(choices.find(({ value }) => value === expenseId)?.budget)
		);
	}

	const save = () =>
		editor.submit(form, async (values) => {
			savedId.current = await database().write((writer) =>
				saveGoal(writer, { ...values, id: goal?.id }, allowance.goals)
			);
			if (savedId.current === null) openPaywall('goals');
			return savedId.current !== null;
		});

	const unit = (text: string) => (
		<Text weight="medium" tone="soft">
			{text}
		</Text>
	);
	return (
		<Sheet
			title={t(goal ? 'goals.editTitle' : 'goals.newTitle')}
			onSave={save}
			failed={editor.failed}
		>
			<AmountField
				control={control}
				name="monthlyTarget"
				label={t('goals.monthlyTarget')}
				selectTextOnFocus
				onChangeText={() => {
					amountIsOwn.current = true;
				}}
			/>
			<SelectField
				control={control}
				name="expenseId"
				label={t('goals.expense')}
				options={choices}
				onChange={followBudget}
			/>
			<TextField
				control={control}
				name="horizonMonths"
				label={t('goals.horizon')}
				inputMode="numeric"
				selectTextOnFocus
			/>
			<Box className="flex-row flex-wrap gap-3">
				{EVERY_SCENARIO.filter((index) => allowance.allScenarios || index === MIDDLE).map(
					(index) => (
						<Box key={index} className="grow basis-24">
							<TextField
								control={control}
								name={`scenarios.${index}`}
								label={
									allowance.allScenarios
										? t('goals.numberedRate', { number: index + 1 })
										: t('goals.rate')
								}
								inputMode="decimal"
								selectTextOnFocus
								suffix={unit('%')}
							/>
						</Box>
					)
				)}
			</Box>
			{terms ? (
				<Box className="-mx-gutter">
					<ScenarioTable terms={terms} allScenarios={allowance.allScenarios} />
				</Box>
			) : (
				<Text size="tiny" tone="soft">
					{t('common.disclaimer')}
				</Text>
			)}
		</Sheet>
	);
}
