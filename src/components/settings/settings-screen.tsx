import Constants from 'expo-constants';
import { router } from 'expo-router';

import { AccountRow } from '@/components/account/account-row';
import { ExportRow } from '@/components/export/export-row';
import { SubscriptionRow } from '@/components/paywall/subscription-row';
import { PrivacyRows } from '@/components/privacy/privacy-rows';
import { Band } from '@/components/ui/band';
import { ChipChoice } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { ListRow } from '@/components/ui/list-row';
import { Box } from '@/components/ui/primitives';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { saveSettings, type UserSettings } from '@/db/users';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { LANGUAGE_NAMES } from '@/i18n/locales';
import { database } from '@/store/database';
import { confirm } from '@/store/dialog';
import { usePreferences } from '@/store/preferences';

import { PayFields } from './pay-fields';

const THRESHOLDS = Array.from({ length: 11 }, (_, step) => 50 + step * 5).map((value) => ({
	value,
	label: `${value}%`,
}));

function BudgetFields() {
	const locale = useLocale();
	const { t } = locale;
	const settings = useSettings();
	const act = useAction({ overlap: true });
	const askToChange = (currency: string) =>
		confirm({
			title: t('settings.currencyTitle', { currency: locale.currency(currency) }),
			message: t('settings.currencyMessage'),
			label: t('settings.currencyConfirm'),
		});
	const save = (change: Partial<UserSettings>) =>
		act(async () => {
			if (change.currency && !(await askToChange(change.currency))) return;
			await database().write((writer) => saveSettings(writer, change));
		});
	return (
		<Box className="gap-4 border-b border-line p-gutter">
			<PayFields settings={settings} onChange={save} />
			<Field label={t('settings.threshold')} hint={t('settings.thresholdHint')}>
				<Select
					label={t('settings.threshold')}
					options={THRESHOLDS}
					value={settings.warnThresholdPct}
					onChange={(warnThresholdPct) => save({ warnThresholdPct })}
				/>
			</Field>
		</Box>
	);
}

function DisplayFields() {
	const { t } = useLocale();
	const preferences = usePreferences();
	const languages = (['device', 'ar', 'en'] as const).map((value) => ({
		value,
		label: value === 'device' ? t('settings.device') : LANGUAGE_NAMES[value],
	}));
	const themes = (['device', 'light', 'dark'] as const).map((value) => ({
		value,
		label: t(`settings.${value}`),
	}));
	return (
		<Box className="gap-4 p-gutter">
			<Field label={t('settings.language')}>
				<ChipChoice
					label={t('settings.language')}
					options={languages}
					value={preferences.language}
					onChange={(language) => usePreferences.setState({ language })}
				/>
			</Field>
			<Field label={t('settings.theme')}>
				<ChipChoice
					label={t('settings.theme')}
					options={themes}
					value={preferences.theme}
					onChange={(theme) => usePreferences.setState({ theme })}
				/>
			</Field>
		</Box>
	);
}

export function SettingsScreen() {
	const { t } = useLocale();
	return (
		<Screen back title={t('settings.title')}>
			<ScrollBody>
				<Band title={t('settings.sections.account')} />
				<AccountRow />
				<SubscriptionRow />
				<Band title={t('settings.sections.budget')} />
				<BudgetFields />
				<ListRow
					icon="wallet-outline"
					title={t('settings.expenses')}
					detail={t('settings.expensesHint')}
					onPress={() => router.navigate('/settings/expenses')}
				/>
				<ListRow
					icon="storefront-outline"
					title={t('settings.rules')}
					detail={t('settings.rulesHint')}
					onPress={() => router.navigate('/settings/rules')}
				/>
				<Band title={t('settings.sections.display')} />
				<DisplayFields />
				<Band title={t('settings.sections.data')} />
				<ExportRow />
				<PrivacyRows />
				<Box className="gap-1 p-gutter">
					<Text size="small" tone="soft">
						{t('common.disclaimer')}
					</Text>
					<Text size="small" tone="soft">
						{t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
					</Text>
				</Box>
			</ScrollBody>
		</Screen>
	);
}
