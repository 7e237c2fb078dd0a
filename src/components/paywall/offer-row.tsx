import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Box } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { toDay } from '@/domain/calendar';
import { useLocale } from '@/hooks/use-locale';
import type { Subscription } from '@/hooks/use-subscription';
import type { Offer } from '@/services/subscription';

type Props = { offer: Offer; subscription: Subscription; onBuy: () => void };

export function OfferRow({ offer, subscription: { tier, expiresAt, expired }, onBuy }: Props) {
	const { t, money, facts, fullDay } = useLocale();
	const name = t(`paywall.tier.${offer.tier}`);
	const held = offer.tier === tier;
	const paid = offer.monthlyPrice > 0;
	const term =
		expiresAt !== null &&
		t(expired ? 'paywall.expired' : 'paywall.until', {
			date: fullDay(toDay(new Date(expiresAt))),
		});
	return (
		<Box className="gap-1.5 border-b border-line px-gutter py-3">
			<Box className="flex-row flex-wrap items-baseline justify-between gap-x-3">
				<Text role="heading" aria-level={2} size="lead" weight="semibold">
					{name}
				</Text>
				{paid && (
					<Text weight="medium">
						{t('paywall.perMonth', {
							price: money(offer.monthlyPrice, offer.currency),
						})}
					</Text>
				)}
			</Box>
			<Text size="small" tone="soft">
				{t(`paywall.includes.${offer.tier}`)}
			</Text>
			{held && (
				<Box className="flex-row items-center gap-1.5">
					<Icon name="checkmark-circle" tone="good" size={16} />
					<Text size="small" weight="medium" tone="good" className="flex-1">
						{facts(t('paywall.yours'), term)}
					</Text>
				</Box>
			)}
			{paid && (!held || expired) && (
				<Button
					kind={offer.tier === 'bundle' ? 'primary' : 'secondary'}
					label={t('paywall.buy', { tier: name })}
					onPress={onBuy}
					className="mt-1"
				/>
			)}
		</Box>
	);
}
