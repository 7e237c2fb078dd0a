import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';
import { hideToast } from '@/store/toast';

import { Button } from './button';
import { Notice } from './notice';
import { Box } from './primitives';
import { Page } from './screen';
import { FormScroller } from './scroller';
import { Text } from './text';

/** Under this, as in a zoomed browser, the title goes below the buttons. */
const NARROWEST_ONE_LINE = 300;

type HeaderProps = {
	title: string;
	onCancel?: () => void;
	/** Leave it out where there is nothing to save: Cancel then reads Close. */
	onSave?: () => void;
	saveLabel?: string;
};

export function SheetHeader({ title, onCancel = goBack, onSave, saveLabel }: HeaderProps) {
	const { t } = useLocale();
	// What was said about the last screen would cover this one's fields.
	useEffect(hideToast, []);
	const narrow = useWindowDimensions().width < NARROWEST_ONE_LINE;
	const heading = (
		<Text
			role="heading"
			aria-level={1}
			weight="semibold"
			centred
			numberOfLines={3}
			maxFontSizeMultiplier={1.4}
			className={narrow ? 'w-full pb-2' : 'flex-1'}
		>
			{title}
		</Text>
	);
	return (
		<Box className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-2 border-b border-line px-gutter">
			<Box className="min-w-16 items-start">
				<Button
					kind="quiet"
					largestScale={1.4}
					label={t(onSave ? 'common.cancel' : 'common.close')}
					onPress={() => onCancel()}
				/>
			</Box>
			{!narrow && heading}
			<Box className="min-w-16 items-end">
				{onSave && (
					<Button
						kind="link"
						largestScale={1.4}
						label={saveLabel ?? t('common.save')}
						onPress={() => onSave()}
					/>
				)}
			</Box>
			{narrow && heading}
		</Box>
	);
}

/** It stands under the header, so it is seen wherever the form is scrolled to. */
export function SaveFailure() {
	const { t } = useLocale();
	return (
		<Box className="px-gutter pt-3">
			<Notice tone="over" message={t('common.saveFailed')} />
		</Box>
	);
}

function SheetBody({ children }: { children: ReactNode }) {
	const { bottom } = useSafeAreaInsets();
	return (
		<FormScroller>
			<Box className="gap-5 p-gutter" style={{ paddingBottom: bottom + 42 }}>
				{children}
			</Box>
		</FormScroller>
	);
}

/** An editor's frame. `failed` comes from `useEditor`. */
export function Sheet({
	failed,
	children,
	...header
}: HeaderProps & { failed?: boolean; children: ReactNode }) {
	return (
		<Page>
			<SheetHeader {...header} />
			{failed && <SaveFailure />}
			<SheetBody>{children}</SheetBody>
		</Page>
	);
}
