import { FlashList } from '@shopify/flash-list';

import { EffectPreview } from '@/components/transactions/effect-preview';
import { Band } from '@/components/ui/band';
import { Box } from '@/components/ui/primitives';
import { Caption } from '@/components/ui/text';
import { monthOf, type Month } from '@/domain/calendar';
import { resolveExpense, transactionForm } from '@/domain/transaction-form';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';

import { BurstRow } from './burst-row';
import { SourceBox } from './source-box';
import type { PasteReview } from './use-paste-review';

const ROWS_IN_VIEW = 7;

/** Several messages from one paste, each with its own match, and what they do together. */
export function BurstList({ review }: { review: PasteReview }) {
	const { t } = useLocale();
	const { entries, known, index: lastOpened } = review;
	const amountRule = transactionForm(useSettings().currency).shape.amount;
	const items = entries.map((entry) => {
		const expenseId = resolveExpense(entry.values, known);
		const expenseName = known.expenses.find((expense) => expense.id === expenseId)?.name;
		return {
			...entry,
			expenseId,
			expenseName,
			amount: amountRule.safeParse(entry.values.amount).data,
		};
	});
	const chosen = items.filter((item) => item.selected);
	const effects = new Map<string, { expenseId: string; month: Month; change: number }>();
	for (const { expenseId, amount, values } of chosen) {
		if (expenseId === null || amount === undefined) continue;
		const month = monthOf(values.day);
		effects.set(month + expenseId, {
			expenseId,
			month,
			change: (effects.get(month + expenseId)?.change ?? 0) + amount,
		});
	}

	return (
		<FlashList
			data={items}
			initialScrollIndex={lastOpened >= ROWS_IN_VIEW ? lastOpened - 2 : undefined}
			keyboardShouldPersistTaps="handled"
			maintainVisibleContentPosition={{ disabled: true }}
			ListHeaderComponent={
				<>
					<Box className="p-gutter">
						<SourceBox review={review} />
					</Box>
					<Band
						title={t('paste.selected', {
							chosen: String(chosen.length),
							total: String(items.length),
						})}
					/>
				</>
			}
			renderItem={({ item, index }) => (
				<BurstRow
					item={item}
					onToggle={(selected) => review.select(entries, index, selected)}
					onOpen={() => review.open(index)}
				/>
			)}
			ListFooterComponent={
				<Box className="gap-2 p-gutter pb-16">
					{effects.size > 0 && <Caption>{t('paste.effects')}</Caption>}
					{[...effects].map(([key, effect]) => (
						<EffectPreview key={key} {...effect} />
					))}
				</Box>
			}
		/>
	);
}
