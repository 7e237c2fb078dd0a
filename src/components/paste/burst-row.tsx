import { FlagRow } from '@/components/plan/flag-row';
import type { Flag } from '@/components/plan/status-words';
import { Checkbox } from '@/components/ui/checkbox';
import { Icon } from '@/components/ui/icon';
import { Box, Touch } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { monthOf } from '@/domain/calendar';
import type { Minor } from '@/domain/money';
import type { ReviewEntry } from '@/domain/review';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-today';

import { kindName, quotedAmount } from './reading-words';

export type BurstItem = ReviewEntry & {
	amount: Minor | undefined;
	expenseName: string | undefined;
};

export function BurstRow({
	item,
	onToggle,
	onOpen,
}: {
	item: BurstItem;
	onToggle: (selected: boolean) => void;
	onOpen: () => void;
}) {
	const locale = useLocale();
	const { t, facts } = locale;
	const today = useToday();
	const { reading, values, selected, amount } = item;
	const kind = kindName(locale, reading);
	const ignored = kind !== null && !selected;
	const title = (ignored ? kind : values.merchant) || t('transactions.noMerchant');
	const detail = ignored
		? facts(t('paste.notSpendingShort'), values.merchant)
		: facts(item.expenseName ?? t('transactions.unassigned'), locale.day(values.day, today));
	const shownAmount = amount === undefined ? quotedAmount(reading) : locale.amount(amount);
	const candidates: (Flag | false)[] = [
		item.duplicateOf !== null && {
			label: t('paste.duplicate'),
			icon: 'copy-outline',
			tone: 'caution',
		},
		amount === undefined && {
			label: t('paste.needsAmount'),
			icon: 'alert-circle',
			tone: 'over',
		},
		amount !== undefined &&
			amount < 0 && {
				label: t('transactions.refund'),
				icon: 'arrow-undo-outline',
				tone: 'caution',
			},
		amount !== undefined &&
			reading.unsure.length > 0 && {
				label: t('paste.needsCheck'),
				icon: 'warning',
				tone: 'caution',
			},
		monthOf(values.day) !== monthOf(today) && {
			label: t('paste.otherMonth'),
			icon: 'calendar-outline',
			tone: 'caution',
		},
	];
	const flags = ignored ? [] : candidates.filter((flag) => flag !== false);
	return (
		<Box className="flex-row items-center border-b border-line ps-2">
			<Checkbox
				bare
				label={t('paste.include', { name: title })}
				checked={selected}
				onChange={onToggle}
			/>
			<Touch
				aria-label={facts(title, shownAmount, detail, ...flags.map((flag) => flag.label))}
				onPress={onOpen}
				className="min-h-16 flex-1 flex-row items-center gap-2 py-2 pe-3 ps-1 active:opacity-60"
			>
				<Box className="flex-1">
					<Text weight="medium" tone={selected ? 'ink' : 'soft'} numberOfLines={2}>
						{title}
					</Text>
					<Text size="small" tone="soft" numberOfLines={2}>
						{detail}
					</Text>
					<FlagRow flags={flags} />
				</Box>
				<Text weight="semibold" tone={selected ? 'ink' : 'soft'}>
					{shownAmount}
				</Text>
				<Icon name="chevron-forward" size={16} />
			</Touch>
		</Box>
	);
}
