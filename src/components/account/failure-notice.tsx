import { Notice } from '@/components/ui/notice';
import { useLocale } from '@/hooks/use-locale';
import type { ApiFailure } from '@/services/sync/api';

/** Why a call that the user is waiting for did not go through. */
export function FailureNotice({ failure: { code, retryAfterSeconds } }: { failure: ApiFailure }) {
	const { t } = useLocale();
	if (code === 'rate_limited') {
		const count = Math.max(1, Math.ceil(retryAfterSeconds / 60));
		return <Notice tone="over" message={t('account.rateLimited', { count })} />;
	}
	if (code === 'mail_failed') return <Notice tone="over" message={t('account.mailFailed')} />;
	if (code === 'unauthorized') return <Notice tone="over" message={t('account.expired.title')} />;
	return (
		<Notice
			tone="over"
			icon="cloud-offline-outline"
			title={t('account.offline.title')}
			message={t('account.unreachable')}
		/>
	);
}
