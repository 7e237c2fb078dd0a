import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastContent = {
	message: string;
	detail?: string;
	tone?: 'good' | 'caution' | 'over' | 'soft';
	action?: { label: string; onPress: () => void };
};

let waiting = 0;

export function toast(content: ToastContent): void {
	const needsReading = content.action ?? content.detail ?? content.tone === 'over';
	cancelAnimationFrame(waiting);
	// The screen that it reports on is drawn first.
	waiting = requestAnimationFrame(() =>
		Toast.show({ type: 'notice', props: content, visibilityTime: needsReading ? 8000 : 3000 })
	);
	AccessibilityInfo.announceForAccessibility([content.message, content.detail].join('\n'));
}

export function hideToast(): void {
	cancelAnimationFrame(waiting);
	Toast.hide();
}
