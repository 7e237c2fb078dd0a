import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Locale } from '@/i18n/locales';
import { colourVariables, type Scheme } from '@/theme/palette';

export type SurfaceProps = { scheme: Scheme; locale: Locale; children: ReactNode };

/** Sets the colours and the direction of everything inside. A change needs no restart. */
export function Surface({ scheme, locale, children }: SurfaceProps) {
	return (
		<View
			className="flex-1"
			style={[vars(colourVariables(scheme)), { direction: locale.isRtl ? 'rtl' : 'ltr' }]}
		>
			<View className="flex-1 bg-page">{children}</View>
		</View>
	);
}
