import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';

import { SyncBanner } from '@/components/account/sync-banner';
import { Icon } from '@/components/ui/icon';
import { Box, Touch } from '@/components/ui/primitives';
import { Selectable } from '@/components/ui/selectable';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/use-locale';
import { dropLinkedFilter } from '@/store/transaction-filter';

const TABS = [
	{ route: 'index', label: 'plan', icon: 'wallet' },
	{ route: 'transactions', label: 'transactions', icon: 'receipt' },
	{ route: 'charts', label: 'charts', icon: 'bar-chart' },
	{ route: 'goals', label: 'goals', icon: 'flag' },
] as const;

const SLOT = 'min-h-14 shrink grow items-center justify-end pb-1.5 active:opacity-60';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
	const { t } = useLocale();
	const tabs = TABS.map(({ route, label, icon }) => {
		const current = state.routes[state.index]?.name === route;
		const tone = current ? 'ink' : 'soft';
		return (
			<Selectable
				key={route}
				role="link"
				aria-current={current ? 'page' : undefined}
				accessibilityState={{ selected: current }}
				onPress={() => {
					if (route === 'transactions') dropLinkedFilter();
					navigation.navigate(route);
				}}
				className={`${SLOT} ${route === 'transactions' ? 'basis-20' : 'basis-14'}`}
			>
				<Icon name={current ? icon : `${icon}-outline`} tone={tone} size={23} />
				<Text
					size="tiny"
					weight="medium"
					tone={tone}
					maxFontSizeMultiplier={1.15}
					numberOfLines={1}
					adjustsFontSizeToFit
					className="max-w-full"
				>
					{t(`common.tabs.${label}`)}
				</Text>
			</Selectable>
		);
	});
	return (
		<>
			<SyncBanner />
			<Box
				role="navigation"
				className="relative flex-row border-t border-line bg-page"
				style={{ paddingBottom: insets.bottom }}
			>
				<Box className="flex-1 flex-row">{tabs.slice(0, 2)}</Box>
				<Touch
					aria-label={t('common.pasteTransaction')}
					onPress={() => router.navigate('/paste')}
					className="-mt-4 w-14 items-center justify-end pb-1.5 active:opacity-60"
				>
					<Box className="h-[52px] w-[52px] items-center justify-center rounded-full bg-brand">
						<Icon name="clipboard-outline" tone="page" size={24} />
					</Box>
					<Text size="tiny" weight="semibold" tone="brand" maxFontSizeMultiplier={1.15}>
						{t('common.tabs.paste')}
					</Text>
				</Touch>
				<Box className="flex-1 flex-row">{tabs.slice(2)}</Box>
			</Box>
		</>
	);
}
