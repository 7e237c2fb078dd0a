import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Box } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { syncNow } from '@/store/account';

export function SyncBanner() {
	const { t } = useLocale();
	const { account, problem, refused, busy } = useAccount();
	const run = useAction();
	if (!account || (!problem && refused === 0)) return null;

	const action =
		problem === 'expired'
			? { label: t('account.signInAgain'), onPress: () => router.navigate('/sign-in') }
			: problem
				? { label: t('common.retry'), disabled: busy, onPress: () => run(syncNow) }
				: {
						label: t('account.details'),
						onPress: () => router.navigate('/settings/account'),
					};
	return (
		// The padding below keeps the text clear of the raised Paste button.
		<Box role="status" className="flex-row items-center gap-2 bg-caution-wash px-gutter pb-2">
			<Icon
				name={problem === 'offline' ? 'cloud-offline-outline' : 'warning'}
				tone="caution"
			/>
			<Text size="small" weight="medium" className="flex-1">
				{t(`account.${problem ?? 'refused'}.title`)}
			</Text>
			<Button small kind="link" className="shrink" {...action} />
		</Box>
	);
}
