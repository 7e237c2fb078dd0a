import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { countOps } from '@/db/pending-ops';
import { readAccount } from '@/db/sync-state';
import { useLocale } from '@/hooks/use-locale';
import { signOut } from '@/store/account';
import { database } from '@/store/database';
import { forgetPreferences } from '@/store/erase';

import { useConfirmedErase } from './use-confirmed-erase';

/** Signing out erases the device. It calls the server only to revoke a session, if there is one. */
const deleteAllLocalData = () => signOut().then(forgetPreferences);

export function PrivacyRows() {
	const { t } = useLocale();
	const confirmedErase = useConfirmedErase();

	const question = () =>
		database().read(async (db) => {
			const account = await readAccount(db);
			const { pending: count } = await countOps(db);
			const lines = [
				account
					? t('privacy.erase.account', { email: account.email })
					: t('privacy.erase.guest'),
				count > 0 && t('privacy.erase.unsent', { count }),
			];
			return { title: t('privacy.erase.title'), message: lines.filter(Boolean).join('\n\n') };
		});

	return (
		<>
			<ListRow
				icon="shield-checkmark-outline"
				title={t('privacy.title')}
				onPress={() => router.navigate('/settings/your-data')}
			/>
			<ListRow
				danger
				icon="trash-outline"
				title={t('privacy.erase.action')}
				onPress={() => confirmedErase(question, deleteAllLocalData)}
			/>
		</>
	);
}
