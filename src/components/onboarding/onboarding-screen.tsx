import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PayFields } from '@/components/settings/pay-fields';
import { Button } from '@/components/ui/button';
import { Box } from '@/components/ui/primitives';
import { Page } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { DEFAULT_SETTINGS, saveSettings } from '@/db/users';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { LANGUAGE_NAMES } from '@/i18n/locales';
import { database } from '@/store/database';
import { usePreferences } from '@/store/preferences';

import { Panels } from './panels';

export function OnboardingScreen() {
	const { t, language } = useLocale();
	const { bottom } = useSafeAreaInsets();
	const act = useAction();
	const [settings, setSettings] = useState(DEFAULT_SETTINGS);
	const otherLanguage = language === 'ar' ? 'en' : 'ar';
	const { currency, salaryDay } = settings;
	return (
		<Page>
			<ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + 18 }}>
				<Box className="min-h-14 flex-row items-center justify-between gap-3 px-gutter">
					<Text weight="semibold" className="shrink">
						{t('common.appName')}
					</Text>
					<Button
						kind="link"
						icon="language-outline"
						label={LANGUAGE_NAMES[otherLanguage]}
						onPress={() => usePreferences.setState({ language: otherLanguage })}
					/>
				</Box>
				<Panels />
				<Box className="gap-3 px-gutter pt-2">
					<PayFields
						settings={settings}
						onChange={(change) => setSettings({ ...settings, ...change })}
					/>
					<Button
						className="mt-2"
						label={t('onboarding.guest')}
						onPress={() =>
							act(() => database().write((writer) => saveSettings(writer, settings)))
						}
					/>
					<Button
						kind="secondary"
						label={t('onboarding.signIn')}
						onPress={() =>
							router.navigate({
								pathname: '/sign-in',
								params: { currency, salaryDay },
							})
						}
					/>
					<Text
						size="small"
						tone="soft"
						centred
					>{`${t('onboarding.guestHint')} ${t('common.disclaimer')}`}</Text>
				</Box>
			</ScrollView>
		</Page>
	);
}
