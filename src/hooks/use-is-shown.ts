import { useIsFocused, useNavigation } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';

import { useLeaving } from '@/store/leaving';

/** Whether the user can see this screen, which under a leaving editor is before it has the focus. */
export function useIsShown(): boolean {
	const navigation = useNavigation();
	const { key } = useRoute();
	const uncovered = useLeaving(({ routeKey }) => {
		const state = routeKey === null ? undefined : navigation.getState();
		if (state?.type !== 'tab') return state?.routes.at(-2)?.key === key;
		const onTheTabs = navigation.getParent()?.getState().routes[1];
		return onTheTabs?.key === routeKey && state.routes[state.index]?.key === key;
	});
	return useIsFocused() || uncovered;
}
