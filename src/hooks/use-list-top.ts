import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

/** A list's ref. The list goes back to its top when it turns to another `subject`. */
export function useListTop<Item>(subject: string) {
	const list = useRef<FlashListRef<Item>>(null);
	const shown = useRef(subject);
	useEffect(() => {
		if (shown.current !== subject && list.current?.getAbsoluteLastScrollOffset())
			list.current.scrollToTop();
		shown.current = subject;
	}, [subject]);
	return list;
}
