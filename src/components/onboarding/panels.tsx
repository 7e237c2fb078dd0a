import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconDisc } from '@/components/ui/icon';
import { Box, Touch } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/use-locale';

import { Pager } from './pager';

const PANELS = [
	{ name: 'plan', icon: 'wallet-outline', tone: 'good' },
	{ name: 'paste', icon: 'clipboard-outline', tone: 'brand' },
	{ name: 'warn', icon: 'trending-up', tone: 'caution' },
] as const;

export function Panels() {
	const { t } = useLocale();
	const [page, setPage] = useState(0);
	// A native pager cannot take its height from its pages.
	const minHeight = 130 + 130 * Math.min(2, useWindowDimensions().fontScale) ** 2;
	return (
		<Box className="grow" style={{ minHeight }}>
			<Pager page={page} onPage={setPage}>
				{PANELS.map(({ name, icon, tone }) => (
					<Box
						key={name}
						collapsable={false}
						className="h-full w-full items-center justify-center gap-2 px-8"
					>
						<IconDisc name={icon} tone={tone} size={88} />
						<Text
							role="heading"
							aria-level={1}
							size="title"
							weight="bold"
							centred
							className="pt-2"
						>
							{t(`onboarding.${name}.title`)}
						</Text>
						<Text tone="soft" centred>
							{t(`onboarding.${name}.message`)}
						</Text>
					</Box>
				))}
			</Pager>
			<Box className="flex-row justify-center">
				{PANELS.map(({ name }, index) => (
					<Touch
						key={name}
						aria-label={t('onboarding.panel', { number: String(index + 1) })}
						aria-current={index === page}
						onPress={() => setPage(index)}
						className="h-11 w-11 items-center justify-center active:opacity-60"
					>
						<Box
							className={`h-2 rounded-full ${index === page ? 'w-6 bg-brand' : 'w-2 bg-edge'}`}
						/>
					</Touch>
				))}
			</Box>
		</Box>
	);
}
