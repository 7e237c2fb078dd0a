import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { useAccount } from '@/hooks/use-account';
import { useAccountSummary } from '@/hooks/use-account-summary';
import { useLocale } from '@/hooks/use-locale';
import { SERVER_URL } from '@/store/account-server';

export function AccountRow() {
	const { t } = useLocale();
	const { account, problem } = useAccount();
	const { lastSync, waiting } = useAccountSummary();
	if (account === undefined) return null;
	if (account) {
		return (
			<ListRow
				icon="person-circle-outline"
				title={account.email}
				detail={`${problem ? t(`account.${problem}.title`) : lastSync}\n${waiting}`}
				onPress={() => router.navigate('/settings/account')}
			/>
		);
	}
	return SERVER_URL ? (
		<ListRow
			icon="person-circle-outline"
			title={t('account.signIn')}
			detail={t('account.guest')}
			onPress={() => router.navigate('/sign-in')}
		/>
	) : (
		<ListRow
			icon="person-circle-outline"
			title={t('account.unavailable.title')}
			detail={t('account.unavailable.message')}
		/>
	);
}
