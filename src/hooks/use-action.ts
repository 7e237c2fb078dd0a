import { useRef } from 'react';

import { toast } from '@/store/toast';

import { useLocale } from './use-locale';

/** Runs a write from a button: taps while it runs are ignored, and a failure is shown. */
export function useAction(): (work: () => Promise<unknown>) => void {
	const { t } = useLocale();
	const running = useRef(false);
	return (work) => {
		if (running.current) return;
		running.current = true;
		void work()
			.catch(() => toast({ tone: 'over', message: t('common.saveFailed') }))
			.finally(() => {
				running.current = false;
			});
	};
}
