import { useEffect, useRef } from 'react';

import type { JoinQuestions } from '@/services/sync/join';
import { ask, confirm } from '@/store/dialog';

import { useLocale } from './use-locale';

/** The dialogs between signing in and joining the account. */
export function useAccountQuestions(): JoinQuestions {
	const { t } = useLocale();
	const open = useRef(false);
	useEffect(() => {
		open.current = true;
		return () => {
			open.current = false;
		};
	}, []);

	return {
		stillWanted: () => open.current,
		async localData() {
			for (;;) {
				const choice = await ask({
					title: t('account.merge.title'),
					message: t('account.merge.message'),
					choices: [
						{ label: t('account.merge.yes'), value: 'merge' },
						{ label: t('account.merge.discard'), value: 'discard', destructive: true },
					],
				});
				if (choice !== 'discard') return choice;
				const sure = await confirm({
					title: t('account.discard.title'),
					message: t('account.discard.message'),
					label: t('account.discard.confirm'),
					cancelLabel: t('common.back'),
					destructive: true,
				});
				if (sure) return choice;
			}
		},
		acceptCurrency: (currencies) =>
			confirm({
				title: t('account.currency.title'),
				message: t('account.currency.message', currencies),
				label: t('account.currency.confirm'),
			}),
	};
}
