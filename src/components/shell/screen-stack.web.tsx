import { Navigator } from 'expo-router';
import type { ReactNode } from 'react';

import { useLeaving } from '@/store/leaving';

/** `depth` counts the screens above this one. */
function Layer({
	depth,
	topKey,
	children,
}: {
	depth: number;
	topKey?: string;
	children: ReactNode;
}) {
	const topIsLeaving = useLeaving(({ routeKey }) => routeKey === topKey);
	if (topIsLeaving && depth === 0) return null;
	const uncovered = topIsLeaving && depth === 1;
	return (
		<div
			className={depth === 0 || uncovered ? 'box layer' : 'box layer covered'}
			aria-hidden={depth !== 0}
		>
			{children}
		</div>
	);
}

function Layers() {
	const { state, descriptors, NavigationContent } = Navigator.useContext();
	return (
		<NavigationContent>
			{state.routes.map(({ key }, index) => (
				<Layer
					key={key}
					depth={state.index - index}
					topKey={state.routes[state.index]?.key}
				>
					{descriptors[key]?.render()}
				</Layer>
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
