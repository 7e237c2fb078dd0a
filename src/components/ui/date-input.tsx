import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use } from 'react';
import { Platform } from 'react-native';

import { toDate, toDay, type Day } from '@/domain/calendar';
import { useLocale } from '@/hooks/use-locale';
import { SchemeContext, usePalette } from '@/hooks/use-palette';

import { fieldBox, type FieldNotes } from './field';
import { Icon } from './icon';
import { Box, Touch } from './primitives';
import { Text } from './text';

export type DateInputProps = FieldNotes & { value: Day; onChange: (day: Day) => void };

export function DateInput({ value, onChange, ...notes }: DateInputProps) {
	const { language, fullDay, facts } = useLocale();
	const scheme = use(SchemeContext);
	const palette = usePalette();
	const picker = {
		mode: 'date' as const,
		value: toDate(value),
		onValueChange: (_: unknown, date: Date) => onChange(toDay(date)),
	};

	if (Platform.OS === 'android') {
		return (
			<Touch
				aria-label={facts(notes.label, fullDay(value))}
				onPress={() => DateTimePickerAndroid.open(picker)}
				className={`${fieldBox(notes)} active:opacity-60`}
			>
				<Icon name="calendar-outline" size={18} />
				<Text>{fullDay(value)}</Text>
			</Touch>
		);
	}
	return (
		<Box className={fieldBox(notes)}>
			<Icon name="calendar-outline" size={18} />
			<DateTimePicker
				{...picker}
				accessibilityLabel={notes.label}
				display="compact"
				// Saudi phones may default to the Hijri calendar.
				locale={`${language}@calendar=gregorian;numbers=latn`}
				themeVariant={scheme}
				accentColor={palette.brand}
			/>
		</Box>
	);
}
