import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, WASHES, type IconName, type WashTone } from '@/components/ui/icon';
import { Box, Touch } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/use-locale';

type RowAction = { label: string; icon: IconName; tone: WashTone; run: () => void };
type Props = { label: string; onPress: () => void; actions: RowAction[]; children: ReactNode };

const ACTION_WIDTH = 76;
const SLOP = 12;

/**
 * A row that slides towards its start edge to show `actions`. Screen readers get them as a menu.
 * ReanimatedSwipeable will not do: its empty right layer covers the actions that Arabic puts left.
 */
export function SwipeRow({ label, onPress, actions, children }: Props) {
	const towardsStart = useLocale().isRtl ? 1 : -1;
	const width = ACTION_WIDTH * actions.length;
	// Hidden buttons would still take the keyboard's focus, so they exist only while it is open.
	const [open, setOpen] = useState(false);
	const slid = useSharedValue(0);
	const dragged = useSharedValue(false);

	const settle = (target: number) => {
		'worklet';
		slid.set(
			withTiming(target, { duration: 160 }, (finished) => {
				if (finished && target === 0) scheduleOnRN(setOpen, false);
			})
		);
	};
	const pan = Gesture.Pan()
		.activeOffsetX([-SLOP, SLOP])
		.failOffsetY([-SLOP, SLOP])
		.onBegin(() => dragged.set(false))
		.onStart(() => {
			dragged.set(true);
			scheduleOnRN(setOpen, true);
		})
		.onChange(({ changeX }) =>
			slid.set(Math.min(width, Math.max(0, slid.get() + changeX * towardsStart)))
		)
		.onEnd(({ velocityX }) =>
			settle(slid.get() + (velocityX * towardsStart) / 10 > width / 2 ? width : 0)
		);
	const sliding = useAnimatedStyle(() => ({
		transform: [{ translateX: slid.get() * towardsStart }],
	}));

	function press() {
		// On web the end of a swipe also counts as a press.
		if (dragged.get()) dragged.set(false);
		else if (open) settle(0);
		else onPress();
	}

	return (
		<Box className="relative overflow-hidden">
			{open && (
				<Box className="absolute inset-0 flex-row justify-end">
					{actions.map(({ label: name, icon, tone, run }) => (
						<Touch
							key={name}
							onPress={() => {
								settle(0);
								run();
							}}
							className={`w-[76px] items-center justify-center active:opacity-60 ${WASHES[tone]}`}
						>
							<Icon name={icon} tone={tone} />
							<Text
								size="tiny"
								weight="medium"
								tone={tone}
								maxFontSizeMultiplier={1.2}
							>
								{name}
							</Text>
						</Touch>
					))}
				</Box>
			)}
			<GestureDetector gesture={pan} touchAction="pan-y">
				<Animated.View style={sliding}>
					<Pressable
						role="button"
						aria-label={label}
						accessibilityActions={actions.map((action) => ({
							name: action.label,
							label: action.label,
						}))}
						onAccessibilityAction={(event) =>
							actions
								.find((action) => action.label === event.nativeEvent.actionName)
								?.run()
						}
						onPress={press}
						className="min-h-16 flex-row items-center gap-3 border-b border-line bg-page px-gutter py-2 active:bg-band"
					>
						{children}
					</Pressable>
				</Animated.View>
			</GestureDetector>
		</Box>
	);
}
