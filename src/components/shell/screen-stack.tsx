import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

// Editors rise like sheets but are not native modals, which would cover our dialogs and toasts.
const RISING = {
	headerShown: false,
	animation: 'slide_from_bottom',
	gestureEnabled: false,
} as const;
const RISES = /^(edit\/|paste|paywall|sign-in)/;

const screenOptions = ({ route }: { route: { name: string } }) =>
	RISES.test(route.name) ? RISING : { headerShown: false };

export function ScreenStack({ children }: { children?: ReactNode }) {
	return <Stack screenOptions={screenOptions}>{children}</Stack>;
}

export const StackedScreen = Stack.Screen;
