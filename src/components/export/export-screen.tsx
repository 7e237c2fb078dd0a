import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { openPaywall } from '@/components/paywall/locks';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Box } from '@/components/ui/primitives';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { monthOf, monthsUpTo } from '@/domain/calendar';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { useRead } from '@/hooks/use-read';
import { useSettings } from '@/hooks/use-settings';
import { useSubscription } from '@/hooks/use-subscription';
import { useToday } from '@/hooks/use-today';
import { countExported, writeCsv } from '@/services/export-csv';
import { shareCsv } from '@/services/export-files';
import { database } from '@/store/database';

function ExportPanel({ months }: { months: number | null }) {
	const locale = useLocale();
	const { t } = locale;
	const today = useToday();
	const { currency } = useSettings();
	const act = useAction();
	const range = months === null ? null : monthsUpTo(monthOf(today), months);
	const count = useRead(['exported', range], (db) => countExported(db, range));
	const sharing = useMutation({
		networkMode: 'always',
		mutationFn: async () =>
			shareCsv(
				`transactions-${today}.csv`,
				await database().read((db) => writeCsv(db, range, currency))
			),
	});
	const first = range?.[0];
	return (
		<ScrollBody>
			<ListRow
				icon="calendar-outline"
				title={
					first
						? t('exporting.range', {
								first: locale.month(first),
								last: locale.month(monthOf(today)),
							})
						: t('exporting.allHistory')
				}
				detail={
					count === undefined
						? t('common.loading')
						: t('exporting.transactions', { count })
				}
			/>
			<Box className="gap-4 p-gutter">
				<Text tone="soft">{t('exporting.about')}</Text>
				{range && (
					<Notice icon="lock-closed-outline" message={t('exporting.limited')}>
						<Button
							kind="link"
							small
							label={t('exporting.unlock')}
							onPress={() => openPaywall('exportMonths')}
						/>
					</Notice>
				)}
				{sharing.isError && <Notice tone="over" message={t('exporting.failed')} />}
				{count === 0 ? (
					<Button
						kind="secondary"
						label={t('common.pasteTransaction')}
						onPress={() => router.navigate('/paste')}
					/>
				) : (
					<Button
						icon="share-outline"
						label={t(sharing.isPending ? 'exporting.working' : 'exporting.export')}
						disabled={sharing.isPending}
						// The notice above reports a failure.
						onPress={() => act(() => sharing.mutateAsync().catch(() => {}))}
					/>
				)}
			</Box>
		</ScrollBody>
	);
}

export function ExportScreen() {
	const { t } = useLocale();
	const allowance = useSubscription()?.allowance;
	return (
		<Screen back title={t('exporting.title')}>
			{allowance && <ExportPanel months={allowance.exportMonths} />}
		</Screen>
	);
}
