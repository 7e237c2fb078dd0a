import { useDeferredValue, type ReactNode } from 'react';

import { Box } from './primitives';

const OUT_OF_SIGHT = 'native:hidden web:invisible web:h-0 web:overflow-hidden';

/** Builds what is not `shown` yet in the background, so that showing it only has to fill it in. */
export function Offstage({ shown, children }: { shown: boolean; children: ReactNode }) {
	const atLeisure = useDeferredValue(true, false);
	return (shown || atLeisure) && <Box className={shown ? '' : OUT_OF_SIGHT}>{children}</Box>;
}
