import type { Minor } from '@/domain/money';
import { useLocale } from '@/hooks/use-locale';

import { Icon } from './icon';
import { Box } from './primitives';
import { Text } from './text';

type Props = { name: string; before: Minor; after: Minor; suffix?: string };

/** `Groceries: 720 → 845.50`, with an icon for the arrow that the font lacks. */
export function Change({ name, before, after, suffix }: Props) {
	const { t, amount } = useLocale();
	const spoken = t('adjust.change', { name, before: amount(before), after: amount(after) });
	return (
		<Box
			accessible
			role="img"
			aria-label={suffix ? `${spoken} ${suffix}` : spoken}
			className="shrink flex-row flex-wrap items-center gap-x-1.5"
		>
			<Text weight="medium" className="shrink">
				{t('common.label', { name })}
			</Text>
			<Text tone="soft">{amount(before)}</Text>
			<Icon name="arrow-forward" size={14} />
			<Text weight="semibold">{amount(after)}</Text>
			{suffix !== undefined && <Text tone="soft">{suffix}</Text>}
		</Box>
	);
}
