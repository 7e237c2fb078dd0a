import type { ReactNode } from 'react';

import type { ScrollerProps } from './scroller';

const SCROLLS = 'box shrink grow overflow-y-auto overflow-x-hidden';

export function Scroller({ className = '', ...rest }: ScrollerProps) {
	return <div tabIndex={0} className={`${SCROLLS} ${className}`} {...rest} />;
}

/** A browser keeps the focused field in view by itself. */
export function FormScroller({ children }: { children: ReactNode }) {
	return <div className={SCROLLS}>{children}</div>;
}
