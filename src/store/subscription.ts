import AsyncStorage from '@react-native-async-storage/async-storage';

import { LOCALES } from '@/i18n/locales';
import { localSubscriptions } from '@/services/subscription';

import { catchUp } from './account';
import { database } from './database';
import { confirm } from './dialog';
import { chosenLanguage, usePreferences } from './preferences';

export const subscriptions = localSubscriptions({
	database,
	storage: AsyncStorage,
	pull: catchUp,
	approve({ tier }) {
		const { t } = LOCALES[chosenLanguage(usePreferences.getState())];
		return confirm({
			title: t('paywall.approve.title', { tier: t(`paywall.tier.${tier}`) }),
			message: t('paywall.approve.message'),
			label: t('paywall.approve.confirm'),
		});
	},
});
