import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { confirm } from '@/store/dialog';
import { toast } from '@/store/toast';

type Question = { title: string; message: string };

/** Asks, then erases. Unlike a failed save, a failed erase may have done part of its work. */
export function useConfirmedErase() {
	const { t } = useLocale();
	const act = useAction();
	return (question: () => Promise<Question>, erase: () => Promise<void>) =>
		act(async () => {
			const label = t('privacy.erase.confirm');
			if (!(await confirm({ ...(await question()), label, destructive: true }))) return;
			await erase().catch(() => toast({ tone: 'over', message: t('privacy.erase.failed') }));
		});
}
