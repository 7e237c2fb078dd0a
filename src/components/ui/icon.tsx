import { useLocale } from '@/hooks/use-locale';
import { usePalette } from '@/hooks/use-palette';
import type { Tone } from '@/theme/palette';

import { Box, glyph, type GlyphProps } from './primitives';

export type IconName = GlyphProps['name'];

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
	return glyph({
		name,
		size,
		color: palette[tone],
		mirrored: isRtl && /-(back|forward)\b/.test(name),
	});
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
		<Box
			className={`items-center justify-center rounded-full ${WASHES[tone]}`}
			style={{ width: size, height: size }}
		>
			<Icon name={name} tone={tone} size={size / 2} />
		</Box>
	);
}
