import { isValid } from 'date-fns';

import { toDate } from '@/domain/calendar';
import { useLocale } from '@/hooks/use-locale';

import type { DateInputProps } from './date-input';
import { fieldBox } from './field';
import { Icon } from './icon';
import { Box } from './primitives';
import { Text } from './text';

/**
 * The browser's date input opens the picker and takes keys. Until it has the focus it is covered by
 * our own text, because it would write 03/05 in the browser's order and language.
 */
export function DateInput({ value, onChange, ...notes }: DateInputProps) {
	const { fullDay } = useLocale();
	return (
		<Box className={`${fieldBox(notes)} focus-within:border-brand`}>
			<Icon name="calendar-outline" size={18} />
			<Box className="relative flex-1 justify-center">
				<input
					type="date"
					aria-label={notes.label}
					aria-invalid={notes.error !== undefined}
					value={value}
					onChange={(event) => onChange(event.target.value)}
					onClick={(event) => event.currentTarget.showPicker()}
					className="peer h-11 w-full bg-transparent font-regular text-body text-ink outline-none [content-visibility:hidden] focus:[content-visibility:visible]"
				/>
				<Text aria-hidden className="pointer-events-none absolute w-full peer-focus:hidden">
					{isValid(toDate(value)) ? fullDay(value) : ''}
				</Text>
			</Box>
		</Box>
	);
}
