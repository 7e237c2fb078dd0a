import { Box } from '@/components/ui/primitives';
import '@/theme/web.css';

import { useLayoutEffect } from 'react';
import { enableScreens } from 'react-native-screens';

import { colourVariables, PALETTES } from '@/theme/palette';

import type { SurfaceProps } from './surface';

// Off by default on web, which leaves the tabs behind the current one in the keyboard's path.
enableScreens();

/** On the document itself, because dialogs render outside the app's root. */
export function Surface({ scheme, locale, children }: SurfaceProps) {
	useLayoutEffect(() => {
		const root = document.documentElement;
		for (const [name, colour] of Object.entries(colourVariables(scheme)))
			root.style.setProperty(name, colour);
		root.style.colorScheme = scheme;
		root.style.backgroundColor = PALETTES[scheme].band;
		root.lang = locale.language;
		root.dir = locale.isRtl ? 'rtl' : 'ltr';
		document.title = locale.t('common.appName');
	}, [scheme, locale]);
	return (
		<Box className="relative w-full max-w-column flex-1 self-center overflow-hidden bg-page">
			{children}
		</Box>
	);
}
