import { Platform } from 'react-native';

import { IconDisc, type IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Box } from '@/components/ui/primitives';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { readAccount } from '@/db/sync-state';
import { useLocale } from '@/hooks/use-locale';
import { useRead } from '@/hooks/use-read';

const TOPICS = {
	stored: 'file-tray-full-outline',
	guest: 'phone-portrait-outline',
	account: 'cloud-outline',
	messages: 'chatbubble-outline',
	sold: 'eye-off-outline',
	leaving: 'share-outline',
} satisfies Record<string, IconName>;

function Topic({ name }: { name: keyof typeof TOPICS }) {
	const { t } = useLocale();
	return (
		<Box className="flex-row gap-3 border-b border-line px-gutter py-4">
			<IconDisc name={TOPICS[name]} tone="brand" />
			<Box className="flex-1 gap-1">
				<Text role="heading" aria-level={2} weight="semibold">
					{t(`privacy.topics.${name}.title`)}
				</Text>
				<Text tone="soft">{t(`privacy.topics.${name}.message`)}</Text>
			</Box>
		</Box>
	);
}

export function YourDataScreen() {
	const { t } = useLocale();
	const account = useRead(['your-data'], readAccount);
	return (
		<Screen back title={t('privacy.title')}>
			{account !== undefined && (
				<ScrollBody>
					<Topic name={account ? 'account' : 'guest'} />
					{!account && (
						<Box className="border-b border-line p-gutter">
							<Notice
								tone="caution"
								title={t('privacy.onlyCopy.title')}
								message={t(
									`privacy.onlyCopy.${Platform.OS === 'web' ? 'browser' : 'phone'}`
								)}
							/>
						</Box>
					)}
					<Topic name="stored" />
					<Topic name="messages" />
					<Topic name="sold" />
					<Topic name="leaving" />
				</ScrollBody>
			)}
		</Screen>
	);
}
