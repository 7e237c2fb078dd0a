import { Modal, ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { Box } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/use-locale';
import { useDialog } from '@/store/dialog';

export function DialogHost() {
	const { t } = useLocale();
	const question = useDialog((dialog) => dialog.open);
	if (!question) return null;
	const cancel = () => question.answer(null);
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={question.title}
			onRequestClose={cancel}
		>
			<Box className="flex-1 items-center justify-center bg-scrim p-4">
				<Box className="max-h-full w-full max-w-sm overflow-hidden rounded-2xl border border-line bg-page">
					<ScrollView contentContainerClassName="gap-2 p-5 pb-3">
						<Text role="heading" aria-level={2} size="lead" weight="semibold">
							{question.title}
						</Text>
						{question.message !== undefined && (
							<Text tone="soft" className="pb-2">
								{question.message}
							</Text>
						)}
						{question.choices.map(({ label, value, destructive }) => (
							<Button
								key={label}
								label={label}
								kind={destructive ? 'danger' : 'primary'}
								className={destructive ? 'rounded-xl border border-over px-3' : ''}
								onPress={() => question.answer(value)}
							/>
						))}
						<Button
							kind="quiet"
							label={question.cancelLabel ?? t('common.cancel')}
							onPress={cancel}
						/>
					</ScrollView>
				</Box>
			</Box>
		</Modal>
	);
}
