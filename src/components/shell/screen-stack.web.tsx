import { Navigator } from 'expo-router';
import type { ReactNode } from 'react';

function Layers() {
	const { state, descriptors, NavigationContent } = Navigator.useContext();
	return (
		<NavigationContent>
			{state.routes.map(({ key }, index) => (
				<div key={key} className="box layer" aria-hidden={index !== state.index}>
					{descriptors[key]?.render()}
				</div>
			))}
		</NavigationContent>
	);
}

/** The router's own stack builds a header for every screen at every step, shown or not. */
export function ScreenStack({ children }: { children?: ReactNode }) {
	return (
		<Navigator>
			{children}
			<Layers />
		</Navigator>
	);
}

export const StackedScreen = Navigator.Screen;
