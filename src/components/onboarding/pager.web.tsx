import { useEffect, useRef } from 'react';

import type { PagerProps } from './pager';

/** react-native-pager-view has no web build. */
export function Pager({ page, onPage, children }: PagerProps) {
	const strip = useRef<HTMLDivElement>(null);
	useEffect(() => {
		strip.current?.children[page]?.scrollIntoView({ block: 'nearest', inline: 'start' });
	}, [page]);
	return (
		<div
			ref={strip}
			tabIndex={0}
			onScrollEnd={({ currentTarget }) =>
				onPage(Math.round(Math.abs(currentTarget.scrollLeft) / currentTarget.clientWidth))
			}
			className="flex flex-1 snap-x snap-mandatory overflow-x-auto [scrollbar-width:none] motion-safe:scroll-smooth"
		>
			{children.map((child) => (
				<div key={child.key} className="flex w-full shrink-0 snap-start">
					{child}
				</div>
			))}
		</div>
	);
}
