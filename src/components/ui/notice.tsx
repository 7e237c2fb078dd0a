import type { ReactNode } from 'react';

import { Icon, WASHES, type IconName, type WashTone } from './icon';
import { Box } from './primitives';
import { Text } from './text';

export const TONE_ICONS: Record<WashTone, IconName> = {
	soft: 'information-circle-outline',
	brand: 'information-circle-outline',
	goal: 'information-circle-outline',
	good: 'checkmark-circle',
	caution: 'warning',
	over: 'alert-circle',
};

type Props = {
	tone?: WashTone;
	icon?: IconName;
	title?: string;
	message: string;
	/** Its actions. */ children?: ReactNode;
};

export function Notice({
	tone = 'soft',
	icon = TONE_ICONS[tone],
	title,
	message,
	children,
}: Props) {
	return (
		<Box
			role={tone === 'over' ? 'alert' : undefined}
			className={`flex-row gap-2.5 rounded-xl px-3 py-2.5 ${WASHES[tone]}`}
		>
			<Icon name={icon} tone={tone} size={18} />
			<Box className="flex-1">
				{title !== undefined && (
					<Text size="small" weight="semibold" tone={tone === 'soft' ? 'ink' : tone}>
						{title}
					</Text>
				)}
				<Text size="small">{message}</Text>
				{children ? (
					<Box className="-mb-2 flex-row flex-wrap gap-x-5">{children}</Box>
				) : null}
			</Box>
		</Box>
	);
}
