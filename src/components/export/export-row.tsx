import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { useLocale } from '@/hooks/use-locale';

export function ExportRow() {
	const { t } = useLocale();
	return (
		<ListRow
			icon="download-outline"
			title={t('exporting.title')}
			onPress={() => router.navigate('/settings/export')}
		/>
	);
}
