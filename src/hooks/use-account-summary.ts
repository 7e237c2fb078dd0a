import { dayOf, toLocalTime } from '@/domain/calendar';

import { useAccount } from './use-account';
import { useLocale } from './use-locale';
import { useToday } from './use-today';

/** The last sync and the pending count, in words. */
export function useAccountSummary(): { lastSync: string; waiting: string } {
	const locale = useLocale();
	const { t } = locale;
	const today = useToday();
	const { account, pending } = useAccount();
	const when = account?.lastPulledAt ? toLocalTime(new Date(account.lastPulledAt)) : null;
	return {
		lastSync: when
			? t('account.lastSync', {
					day: locale.day(dayOf(when), today),
					time: locale.time(when),
				})
			: t('account.neverSynced'),
		waiting:
			pending > 0 ? t('account.waiting', { count: pending }) : t('account.nothingWaiting'),
	};
}
