import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Box } from '@/components/ui/primitives';
import { Page, ScrollBody } from '@/components/ui/screen';
import { SheetHeader } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { readAccount } from '@/db/sync-state';
import type { Tier } from '@/domain/records';
import { tierAt } from '@/domain/tiers';
import { useAction } from '@/hooks/use-action';
import { goBack } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';
import { useSubscription } from '@/hooks/use-subscription';
import { database } from '@/store/database';
import { confirm } from '@/store/dialog';
import { subscriptions } from '@/store/subscription';
import { toast } from '@/store/toast';

import { LOCKS } from './locks';
import { OfferRow } from './offer-row';

export function PaywallSheet() {
	const { t } = useLocale();
	const params = useLocalSearchParams<{ lock?: string }>();
	const subscription = useSubscription();
	const offers = useQuery({
		queryKey: ['offers'],
		queryFn: () => subscriptions.getOffers(),
	}).data;
	const act = useAction();
	const lock = LOCKS.find((known) => known === params.lock);

	const withAccount = (work: () => Promise<void>) =>
		act(async () => {
			if (await database().read(readAccount)) return work();
			const agreed = await confirm({
				title: t('paywall.signIn.title'),
				message: t('paywall.signIn.message'),
				label: t('paywall.signIn.confirm'),
			});
			if (agreed) router.navigate('/sign-in?back=1');
		});

	async function buy(tier: Tier) {
		const outcome = await subscriptions.purchase(tier).catch(() => 'refused' as const);
		const tone = ({ bought: 'good', cancelled: 'soft', refused: 'over' } as const)[outcome];
		toast({ tone, message: t(`paywall.${outcome}`, { tier: t(`paywall.tier.${tier}`) }) });
		if (outcome === 'bought') goBack();
	}

	async function restore() {
		const entitlement = await subscriptions.restore().catch(() => null);
		if (!entitlement) return toast({ tone: 'over', message: t('paywall.unreachable') });
		const tier = tierAt(entitlement, Date.now());
		toast(
			tier === 'free'
				? { tone: 'soft', message: t('paywall.nothingToRestore') }
				: {
						tone: 'good',
						message: t('paywall.restored', { tier: t(`paywall.tier.${tier}`) }),
					}
		);
	}

	return (
		<Page>
			<SheetHeader title={t('paywall.title')} />
			<ScrollBody>
				<Box className="gap-3 px-gutter pb-1 pt-4">
					{lock && <Text weight="medium">{t(`paywall.lock.${lock}`)}</Text>}
					<Notice message={t('paywall.noCharge')} />
				</Box>
				{subscription &&
					offers?.map((offer) => (
						<OfferRow
							key={offer.tier}
							offer={offer}
							subscription={subscription}
							onBuy={() => withAccount(() => buy(offer.tier))}
						/>
					))}
				<Box className="items-center px-gutter pt-2">
					<Button
						kind="link"
						label={t('paywall.restore')}
						onPress={() => withAccount(restore)}
					/>
					<Text size="small" tone="soft" centred>
						{t('paywall.keepsData')}
					</Text>
				</Box>
			</ScrollBody>
		</Page>
	);
}
