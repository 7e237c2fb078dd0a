import { monthOf, shiftMonth, type Month } from '@/domain/calendar';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-today';
import { haptics } from '@/services/haptics';

import { IconButton } from './button';
import { Box, Touch } from './primitives';
import { Text } from './text';

export function MonthStepper({
	month,
	onChange,
}: {
	month: Month;
	onChange: (month: Month) => void;
}) {
	const locale = useLocale();
	const { t } = locale;
	const current = monthOf(useToday());
	const show = (next: Month) => {
		haptics.select();
		onChange(next);
	};
	const name = (
		<Text aria-live="polite" size="lead" weight="semibold" centred>
			{locale.month(month)}
		</Text>
	);
	return (
		<Box className="min-h-12 flex-row items-center px-1.5">
			<IconButton
				icon="chevron-back"
				label={t('common.previousMonth')}
				onPress={() => show(shiftMonth(month, -1))}
			/>
			{month === current ? (
				<Box className="flex-1">{name}</Box>
			) : (
				<Touch
					onPress={() => show(current)}
					className="min-h-11 flex-1 justify-center active:opacity-60"
				>
					{name}
					<Text size="tiny" weight="medium" tone="brand" centred>
						{t('common.thisMonth')}
					</Text>
				</Touch>
			)}
			<IconButton
				icon="chevron-forward"
				label={t('common.nextMonth')}
				onPress={() => show(shiftMonth(month, 1))}
			/>
		</Box>
	);
}
