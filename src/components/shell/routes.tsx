import { Stack } from 'expo-router';

import { useDatabase } from '@/store/database';

import { ScreenStack, StackedScreen } from './screen-stack';

/** Onboarding until there is a user, the budget afterwards. Sign-in is open to both. */
export function RootRoutes() {
	const onboarded = useDatabase((state) => state.user !== null);
	return (
		<ScreenStack>
			<Stack.Protected guard={onboarded}>
				<StackedScreen name="(budget)" />
			</Stack.Protected>
			<Stack.Protected guard={!onboarded}>
				<StackedScreen name="onboarding" />
			</Stack.Protected>
		</ScreenStack>
	);
}

export function BudgetRoutes() {
	return <ScreenStack />;
}
