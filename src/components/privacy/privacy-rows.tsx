import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { pendingOps } from '@/db/schema';
import { readAccount } from '@/db/sync-state';
import { useLocale } from '@/hooks/use-locale';
import { database } from '@/store/database';
import { deleteAllLocalData } from '@/store/erase';

import { useConfirmedErase } from './use-confirmed-erase';

export function PrivacyRows() {
	const { t } = useLocale();
	const confirmedErase = useConfirmedErase();

	const question = () =>
		database().read(async (db) => {
			const account = await readAccount(db);
			const count = await db.$count(pendingOps);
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
