import '@/theme/global.css';

import type { ErrorBoundaryProps } from 'expo-router';

import { FailureScreen } from '@/components/recovery/failure-screen';
import { AppFrame } from '@/components/shell/app-frame';
import { RootRoutes } from '@/components/shell/routes';
import { StartUp } from '@/components/shell/start-up';

/** It takes the place of the whole layout, so a retry starts the app afresh. */
export function ErrorBoundary(props: ErrorBoundaryProps) {
	return (
		<AppFrame>
			<FailureScreen {...props} />
		</AppFrame>
	);
}

export default function RootLayout() {
	return (
		<AppFrame>
			<StartUp>
				<RootRoutes />
			</StartUp>
		</AppFrame>
	);
}
