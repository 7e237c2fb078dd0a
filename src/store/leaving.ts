import { Platform } from 'react-native';
import { create } from 'zustand';

/** The route that is already out of sight, though the router still has it. */
export const useLeaving = create<{ routeKey: string | null }>(() => ({ routeKey: null }));

/**
 * A phone slides a screen away while the router does its work. A browser would show nothing until
 * that work is done, so there the screen underneath is drawn first.
 */
export function leaveScreen(routeKey: string, stepBack: () => void): void {
	if (Platform.OS !== 'web') return stepBack();
	useLeaving.setState({ routeKey });
	requestAnimationFrame(() =>
		setTimeout(() => {
			stepBack();
			useLeaving.setState({ routeKey: null });
		})
	);
}
