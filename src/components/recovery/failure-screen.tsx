import { useConfirmedErase } from '@/components/privacy/use-confirmed-erase';
import { StorageError } from '@/db/storage-error';
import { useLocale } from '@/hooks/use-locale';
import { discardDamagedFile } from '@/store/erase';

import { RecoveryScreen } from './recovery-screen';

type Props = { failure: unknown; onRetry: () => void; onDiscarded: () => void };

/** For a failure at opening, in a later read or in a render. It never shows the error's own text. */
export function FailureScreen({ failure, onRetry, onDiscarded }: Props) {
	const { t } = useLocale();
	const confirmedErase = useConfirmedErase();
	const problem = failure instanceof StorageError ? failure.kind : 'crashed';
	const startAgain = () =>
		confirmedErase(
			async () => ({
				title: t('privacy.startAgain.title'),
				message: t('privacy.startAgain.message'),
			}),
			() => discardDamagedFile().then(onDiscarded)
		);
	return (
		<RecoveryScreen
			problem={problem}
			onRetry={onRetry}
			onStartAgain={problem === 'damaged' ? startAgain : undefined}
		/>
	);
}
