import {
	impactAsync,
	ImpactFeedbackStyle,
	notificationAsync,
	NotificationFeedbackType,
} from 'expo-haptics';

// A device without a vibrator rejects, which must not fail the action.
const ignore = () => {};

export const haptics = {
	select: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
	save: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignore),
	warn: () => void notificationAsync(NotificationFeedbackType.Warning).catch(ignore),
};
