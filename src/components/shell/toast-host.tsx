import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { TONE_ICONS } from '@/components/ui/notice';
import { Box } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { hideToast, type ToastContent } from '@/store/toast';

/** Clear of the tab bar and of Plan's add button. */
const LIFT = 136;

function ToastCard({ message, detail, tone = 'good', action }: ToastContent) {
	return (
		<Box
			role="status"
			className="min-h-12 w-11/12 flex-row items-center gap-2.5 rounded-xl border border-edge bg-band px-3.5 py-2"
		>
			<Icon name={TONE_ICONS[tone]} tone={tone} />
			<Box className="flex-1">
				<Text size="small" weight="semibold">
					{message}
				</Text>
				{detail !== undefined && (
					<Text size="small" tone="soft">
						{detail}
					</Text>
				)}
			</Box>
			{action && (
				<Button
					small
					kind="link"
					label={action.label}
					className="max-w-[40%]"
					onPress={() => {
						hideToast();
						action.onPress();
					}}
				/>
			)}
		</Box>
	);
}

// The library keeps a hidden toast mounted, where a keyboard or screen reader would still reach it.
const CONFIG: ToastConfig = {
	notice: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

// On web the library animates by rendering every frame, just when a saved plan is being drawn.
const MOTION = { type: 'timing', duration: Platform.OS === 'web' ? 0 : 160 } as const;

export function ToastHost() {
	const { bottom } = useSafeAreaInsets();
	return (
		<Toast
			config={CONFIG}
			animationConfig={MOTION}
			position="bottom"
			bottomOffset={bottom + LIFT}
		/>
	);
}
