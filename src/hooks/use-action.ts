import { useRef } from 'react';

import { toast } from '@/store/toast';

import { useLocale } from './use-locale';

/**
 * Runs a write from a button and shows a failure. Taps while it runs are ignored, unless they
 * `overlap`: where each is a different choice, none may be dropped.
 */
export function useAction({ overlap = false } = {}): (work: () => Promise<unknown>) => void {
	const { t } = useLocale();
	const running = useRef(false);
	return (work) => {
		if (running.current && !overlap) return;
		running.current = true;
		void work()
			.catch(() => toast({ tone: 'over', message: t('common.saveFailed') }))
			.finally(() => {
				running.current = false;
			});
	};
}
