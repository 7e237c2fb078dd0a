import { Stack } from 'expo-router';

import { useDatabase } from '@/store/database';

// Editors rise like sheets but are not native modals, which would cover our dialogs and toasts.
const RISING = {
	headerShown: false,
	animation: 'slide_from_bottom',
	gestureEnabled: false,
} as const;
const RISES = /^(edit\/|paste|paywall|sign-in)/;

const screenOptions = ({ route }: { route: { name: string } }) =>
	RISES.test(route.name) ? RISING : { headerShown: false };

/** Onboarding until there is a user, the budget afterwards. Sign-in is open to both. */
export function RootRoutes() {
	const onboarded = useDatabase((state) => state.user !== null);
	return (
		<Stack screenOptions={screenOptions}>
			<Stack.Protected guard={onboarded}>
				<Stack.Screen name="(budget)" />
			</Stack.Protected>
			<Stack.Protected guard={!onboarded}>
				<Stack.Screen name="onboarding" />
			</Stack.Protected>
		</Stack>
	);
}

export function BudgetRoutes() {
	return <Stack screenOptions={screenOptions} />;
}
