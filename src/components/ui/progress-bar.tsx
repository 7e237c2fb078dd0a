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
	subject,
}: {
	share: number;
	tone: Tone;
	marker?: number;
	/** What it measures, where a list reuses it. */
	subject?: string;
}) {
	const palette = usePalette();
	return (
		<Box
			aria-hidden
			className={`h-2.5 justify-center ${marker === undefined ? '' : 'relative'}`}
		>
			<Box className="h-1.5 rounded-full bg-line">
				<Fill width={percent(share)} color={palette[tone]} subject={subject} />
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
