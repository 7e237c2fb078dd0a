import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '@/hooks/use-palette';
import type { Tone } from '@/theme/palette';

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
		<View aria-hidden className="h-2.5 justify-center">
			<View className="h-1.5 overflow-hidden rounded-full bg-line">
				<Animated.View
					testID="bar-fill"
					style={{
						height: '100%',
						borderRadius: 3,
						width: percent(share),
						backgroundColor: palette[tone],
						transitionProperty: ['width', 'backgroundColor'],
						transitionDuration: still ? 0 : 500,
					}}
				/>
			</View>
			{marker !== undefined && (
				<View className="absolute h-full flex-row" style={{ width: percent(marker) }}>
					<View className="ms-auto w-0.5 rounded-full bg-soft" />
				</View>
			)}
		</View>
	);
}
