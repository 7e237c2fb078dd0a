import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useLocale } from '@/hooks/use-locale';

export function NoSpending() {
	const { t } = useLocale();
	return (
		<EmptyState icon="bar-chart-outline" title={t('charts.empty')}>
			<Button label={t('charts.record')} onPress={() => router.navigate('/paste')} />
		</EmptyState>
	);
}
