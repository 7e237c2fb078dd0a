import '@/theme/global.css';

import { AppFrame } from '@/components/shell/app-frame';
import { RootRoutes } from '@/components/shell/routes';
import { StartUp } from '@/components/shell/start-up';

export default function RootLayout() {
	return (
		<AppFrame>
			<StartUp>
				<RootRoutes />
			</StartUp>
		</AppFrame>
	);
}
