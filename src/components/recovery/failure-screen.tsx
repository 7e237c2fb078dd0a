import type { ErrorBoundaryProps } from 'expo-router';

import { StorageError } from '@/db/storage-error';
import { useLocale } from '@/hooks/use-locale';
import { restartStorage } from '@/services/storage-access';
import { closeDatabase } from '@/store/database';
import { discardDamagedFile } from '@/store/erase';

import { useConfirmedErase } from '@/components/privacy/use-confirmed-erase';
import { RecoveryScreen } from './recovery-screen';

/** For a failure at opening, in a later read or in a render. It never shows the error's own text. */
export function FailureScreen({ error, retry }: ErrorBoundaryProps) {
	const { t } = useLocale();
	const confirmedErase = useConfirmedErase();
	const problem = error instanceof StorageError ? error.kind : 'crashed';

	async function restart() {
		await closeDatabase();
		restartStorage(() => void retry());
	}
	const startAgain = () =>
		confirmedErase(
			async () => ({
				title: t('privacy.startAgain.title'),
				message: t('privacy.startAgain.message'),
			}),
			() => discardDamagedFile().then(restart)
		);

	return (
		<RecoveryScreen
			problem={problem}
			onRetry={() => void restart()}
			onStartAgain={problem === 'damaged' ? startAgain : undefined}
		/>
	);
}
