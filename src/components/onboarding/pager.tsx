import { useEffect, useRef, type ReactElement } from 'react';
import PagerView from 'react-native-pager-view';

import { useLocale } from '@/hooks/use-locale';

export type PagerProps = { page: number; onPage: (page: number) => void; children: ReactElement[] };

export function Pager({ page, onPage, children }: PagerProps) {
	const { isRtl } = useLocale();
	const pager = useRef<PagerView>(null);
	useEffect(() => pager.current?.setPage(page), [page]);
	return (
		<PagerView
			ref={pager}
			style={{ flex: 1 }}
			layoutDirection={isRtl ? 'rtl' : 'ltr'}
			onPageSelected={(event) => onPage(event.nativeEvent.position)}
		>
			{children}
		</PagerView>
	);
}
