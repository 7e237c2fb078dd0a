import type { ReactNode } from 'react';

import { Box } from './primitives';
import { Caption } from './text';

/** A section's heading. `children` go at the end edge. */
export function Band({ title, children }: { title: string; children?: ReactNode }) {
	return (
		<Box className="flex-row flex-wrap items-center justify-between gap-x-3 bg-band px-gutter py-2">
			<Caption role="heading" aria-level={2} className="shrink">
				{title}
			</Caption>
			{children}
		</Box>
	);
}
