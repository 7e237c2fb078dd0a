import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { usePalette } from '@/hooks/use-palette';
import type { Tone } from '@/theme/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

const MIRRORED = { transform: [{ scaleX: -1 }] };

/** Decoration: whatever holds it carries the label. Back and forward arrows mirror in Arabic. */
export function Icon({
	name,
	size = 20,
	tone = 'soft',
}: {
	name: IconName;
	size?: number;
	tone?: Tone;
}) {
	const { isRtl } = useLocale();
	const palette = usePalette();
	const style = isRtl && /-(back|forward)\b/.test(name) ? MIRRORED : undefined;
	return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} style={style} />;
}

export const WASHES = {
	soft: 'bg-band',
	brand: 'bg-brand-wash',
	good: 'bg-good-wash',
	caution: 'bg-caution-wash',
	over: 'bg-over-wash',
	goal: 'bg-goal-wash',
};
export type WashTone = keyof typeof WASHES;

export function IconDisc({
	name,
	tone = 'soft',
	size = 42,
}: {
	name: IconName;
	tone?: WashTone;
	size?: number;
}) {
	return (
		<View
			className={`items-center justify-center rounded-full ${WASHES[tone]}`}
			style={{ width: size, height: size }}
		>
			<Icon name={name} tone={tone} size={size / 2} />
		</View>
	);
}
