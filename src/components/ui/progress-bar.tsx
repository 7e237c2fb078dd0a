import { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '@/hooks/use-palette';
import type { Tone } from '@/theme/palette';

import { Box, Fill } from './primitives';

const percent = (share: number) =>
	`${Math.round(Math.min(1, Math.max(0, share)) * 1000) / 10}%` as const;

/** `share` and `marker` run from 0 to 1. Its figures stand beside it, so screen readers skip it. */
export function ProgressBar({
	share,
	tone,
	marker,
}: {
	share: number;
	tone: Tone;
	marker?: number;
}) {
	const palette = usePalette();
	const still = useReducedMotion();
	return (
		<Box aria-hidden className="h-2.5 justify-center">
			<Box className="h-1.5 overflow-hidden rounded-full bg-line">
				<Fill width={percent(share)} color={palette[tone]} duration={still ? 0 : 500} />
			</Box>
			{marker !== undefined && (
				<Box
					className="absolute h-full flex-row justify-end"
					style={{ width: percent(marker) }}
				>
					<Box className="w-0.5 rounded-full bg-soft" />
				</Box>
			)}
		</Box>
	);
}
