import { useRef, useState, type ReactNode } from 'react';
import { I18nManager, Platform, Pressable, View, type ViewProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, WASHES, type IconName, type WashTone } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/use-locale';

export type RowAction = { label: string; icon: IconName; tone: WashTone; run: () => void };

const ACTION_WIDTH = 76;

function directed(isRtl: boolean): ViewProps {
	const direction = isRtl ? 'rtl' : 'ltr';
	return Platform.OS === 'web' ? ({ dir: direction } as ViewProps) : { style: { direction } };
}

type Props = { label: string; onPress: () => void; actions: RowAction[]; children: ReactNode };

/** A row that slides towards its start edge to show `actions`. Screen readers get them as a menu. */
export function SwipeRow({ label, onPress, actions, children }: Props) {
	const { isRtl } = useLocale();
	const swipeable = useRef<SwipeableMethods>(null);
	const [open, setOpen] = useState(false);
	const renderActions = () => (
		<View {...directed(isRtl)}>
			{/* Hidden buttons would still take the keyboard's focus, so they exist only when open. */}
			<View className="flex-1 flex-row" style={{ width: ACTION_WIDTH * actions.length }}>
				{open &&
					actions.map(({ label: name, icon, tone, run }) => (
						<Pressable
							key={name}
							role="button"
							onPress={() => {
								swipeable.current?.close();
								run();
							}}
							className={`flex-1 items-center justify-center active:opacity-60 ${WASHES[tone]}`}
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
						</Pressable>
					))}
			</View>
		</View>
	);
	return (
		// The library lays itself out for the system's direction, which may not be the app's.
		<View {...directed(I18nManager.isRTL)}>
			<Swipeable
				key={String(isRtl)}
				ref={swipeable}
				{...(isRtl
					? { renderLeftActions: renderActions }
					: { renderRightActions: renderActions })}
				overshootLeft={false}
				overshootRight={false}
				onSwipeableOpenStartDrag={() => setOpen(true)}
				onSwipeableClose={() => setOpen(false)}
			>
				<View {...directed(isRtl)}>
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
						// On web the end of a swipe also counts as a press.
						onPress={() => open || onPress()}
						className="min-h-16 flex-row items-center gap-3 border-b border-line bg-page px-gutter py-2 active:bg-band"
					>
						{children}
					</Pressable>
				</View>
			</Swipeable>
		</View>
	);
}
