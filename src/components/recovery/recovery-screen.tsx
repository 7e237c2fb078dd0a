import { Button } from '@/components/ui/button';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { Box } from '@/components/ui/primitives';
import { Page, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/use-locale';

const ICONS = {
	otherTab: 'browsers-outline',
	insecure: 'lock-open-outline',
	newer: 'arrow-up-circle-outline',
	damaged: 'bandage-outline',
	full: 'server-outline',
	failed: 'folder-outline',
	crashed: 'alert-circle-outline',
} satisfies Record<string, IconName>;

type Props = {
	problem: keyof typeof ICONS;
	onRetry?: () => void;
	onStartAgain?: () => void;
};

/** Stands in for the whole app: what is wrong, what became of the data, and what to do. */
export function RecoveryScreen({ problem, onRetry, onStartAgain }: Props) {
	const { t } = useLocale();
	return (
		<Page>
			<ScrollBody>
				<Box className="items-center gap-3 px-8 pb-6 pt-28">
					<IconDisc name={ICONS[problem]} tone="caution" size={72} />
					<Text role="heading" aria-level={1} size="title" weight="bold" centred>
						{t(`privacy.recovery.${problem}.title`)}
					</Text>
					<Text tone="soft" centred>
						{t(`privacy.recovery.${problem}.message`)}
					</Text>
				</Box>
				<Box className="gap-3 px-8">
					{onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
					{onStartAgain && (
						<Button
							kind="danger"
							label={t('privacy.startAgain.action')}
							onPress={onStartAgain}
						/>
					)}
				</Box>
			</ScrollBody>
		</Page>
	);
}
