import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { useLocale } from '@/hooks/use-locale';
import { useSubscription } from '@/hooks/use-subscription';

export function SubscriptionRow() {
	const { t } = useLocale();
	const tier = useSubscription()?.tier;
	return (
		<ListRow
			icon="ribbon-outline"
			title={t('paywall.title')}
			value={tier && t(`paywall.tier.${tier}`)}
			onPress={() => router.navigate('/paywall')}
		/>
	);
}
