import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';

import { ExpenseChooser } from '@/components/transactions/expense-chooser';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchInput } from '@/components/ui/input';
import { Box, Touch } from '@/components/ui/primitives';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { MerchantRule } from '@/domain/records';
import { foldText } from '@/domain/text';
import { useAction } from '@/hooks/use-action';
import { useListTop } from '@/hooks/use-list-top';
import { useLocale } from '@/hooks/use-locale';
import { useMatchData } from '@/hooks/use-match-data';
import { database } from '@/store/database';
import { toast } from '@/store/toast';

export function RulesScreen() {
	const { t, facts } = useLocale();
	const act = useAction({ overlap: true });
	const known = useMatchData();
	const [search, setSearch] = useState('');
	const list = useListTop<MerchantRule>(search);
	const [changing, setChanging] = useState<MerchantRule | null>(null);
	const patch = (rule: MerchantRule, fields: Partial<MerchantRule>) =>
		database().write((writer) => writer.patch('merchantRule', [rule.id], fields));

	async function forget(rule: MerchantRule) {
		await patch(rule, { deleted: true });
		toast({
			message: t('settings.forgotten', { name: rule.merchantKey }),
			action: {
				label: t('common.undo'),
				onPress: () => act(() => patch(rule, { deleted: false })),
			},
		});
	}

	const wanted = foldText(search);
	const rules = (known?.rules ?? [])
		.filter((rule) => rule.merchantKey.includes(wanted))
		.sort((one, other) => other.updatedAt - one.updatedAt);
	return (
		<Screen back title={t('settings.rules')}>
			{known?.rules.length === 0 ? (
				<EmptyState
					icon="storefront-outline"
					title={t('settings.noRules')}
					message={t('settings.noRulesHint')}
				>
					<Button
						label={t('common.pasteTransaction')}
						onPress={() => router.navigate('/paste')}
					/>
				</EmptyState>
			) : (
				<Box className="border-b border-line px-gutter py-3">
					<SearchInput
						label={t('settings.searchRules')}
						value={search}
						onChangeText={setSearch}
					/>
				</Box>
			)}
			<FlashList
				ref={list}
				data={rules}
				keyExtractor={(rule) => rule.id}
				keyboardShouldPersistTaps="handled"
				ListFooterComponent={<Box className="h-16" />}
				renderItem={({ item: rule }) => {
					const name = known?.expenses.find(
						(expense) => expense.id === rule.expenseId
					)?.name;
					return (
						<Box className="flex-row items-center border-b border-line pe-1.5">
							<Touch
								aria-label={facts(rule.merchantKey, name)}
								onPress={() => setChanging(rule)}
								className="min-h-14 flex-1 justify-center px-gutter py-2 active:bg-band"
							>
								<Text weight="medium" className="capitalize">
									{rule.merchantKey}
								</Text>
								<Text size="small" tone="brand">
									{name}
								</Text>
							</Touch>
							<IconButton
								icon="trash-outline"
								tone="soft"
								label={t('settings.forget', { name: rule.merchantKey })}
								onPress={() => act(() => forget(rule))}
							/>
						</Box>
					);
				}}
			/>
			{changing && (
				<ExpenseChooser
					chosen={changing.expenseId}
					onClose={() => setChanging(null)}
					onChoose={(expenseId) =>
						act(() => (expenseId ? patch(changing, { expenseId }) : forget(changing)))
					}
				/>
			)}
		</Screen>
	);
}
