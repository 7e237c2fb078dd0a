import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';

import { Button, IconButton } from './button';
import { EmptyState } from './empty-state';
import { Box } from './primitives';
import { Scroller } from './scroller';
import { Text } from './text';

/** A whole page, clear of the status bar. */
export function Page({ children }: { children?: ReactNode }) {
	const { top } = useSafeAreaInsets();
	return (
		<Box role="main" className="relative flex-1 bg-page" style={{ paddingTop: top }}>
			{children}
		</Box>
	);
}

type Props = {
	title: string;
	/** Shows the back arrow. */ back?: boolean;
	actions?: ReactNode;
	children?: ReactNode;
};

export function Screen({ title, back, actions, children }: Props) {
	const { t } = useLocale();
	return (
		<Page>
			<Box
				className={`min-h-14 flex-row items-center gap-1 border-b border-line pe-2 ${back ? 'ps-1.5' : 'ps-gutter'}`}
			>
				{back && (
					<IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
				)}
				<Text
					role="heading"
					aria-level={1}
					size="title"
					weight="bold"
					numberOfLines={2}
					maxFontSizeMultiplier={1.4}
					className="flex-1"
				>
					{title}
				</Text>
				{actions}
			</Box>
			{children}
		</Page>
	);
}

/** A screen's content, scrolling clear of the home bar. `padded` adds the gutter and gaps. */
export function ScrollBody({ padded, children }: { padded?: boolean; children: ReactNode }) {
	const { bottom } = useSafeAreaInsets();
	return (
		<Scroller>
			<Box className={padded ? 'gap-4 p-gutter' : ''} style={{ paddingBottom: bottom + 40 }}>
				{children}
			</Box>
		</Scroller>
	);
}

/** For an unknown address, or one whose subject was deleted. */
export function GoneScreen() {
	const { t } = useLocale();
	return (
		<Screen back title={t('common.gone.title')}>
			<EmptyState icon="compass-outline" title={t('common.gone.message')}>
				<Button label={t('common.gone.home')} onPress={() => router.dismissTo('/')} />
			</EmptyState>
		</Screen>
	);
}
