import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';

import { Checkbox } from './checkbox';
import type { Option } from './chip';
import { DateInput } from './date-input';
import { Field, type FieldNotes } from './field';
import { Input, type InputProps } from './input';
import { Select } from './select';
import { Text } from './text';

/** The controls of this folder, bound to a react-hook-form field. */
type Bound<Values extends FieldValues, Output> = Omit<FieldNotes, 'error'> & {
	control: Control<Values, unknown, Output>;
	name: FieldPath<Values>;
};

export function TextField<Values extends FieldValues, Output>({
	control,
	name,
	hint,
	onChangeText,
	...input
}: Bound<Values, Output> & InputProps) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ control, name });
	const error = fieldState.error?.message;
	return (
		<Field label={input.label} error={error} caution={input.caution} hint={hint}>
			<Input
				ref={ref}
				value={value}
				onChangeText={(text) => {
					onChange(text);
					onChangeText?.(text);
				}}
				onBlur={onBlur}
				error={error}
				{...input}
			/>
		</Field>
	);
}

/** Holds the text as typed; `amountText` in the form's schema reads it. */
export function AmountField<Values extends FieldValues, Output>(
	props: Bound<Values, Output> & InputProps
) {
	const locale = useLocale();
	const { currency } = useSettings();
	const suffix = (
		<Text weight="medium" tone="soft">
			{locale.currency(currency)}
		</Text>
	);
	return (
		<TextField
			large
			inputMode="decimal"
			placeholder="0"
			autoComplete="off"
			suffix={suffix}
			{...props}
		/>
	);
}

export function DateField<Values extends FieldValues, Output>({
	control,
	name,
	...rest
}: Bound<Values, Output>) {
	const { field, fieldState } = useController({ control, name });
	const notes = { ...rest, error: fieldState.error?.message };
	return (
		<Field {...notes}>
			<DateInput {...notes} value={field.value} onChange={field.onChange} />
		</Field>
	);
}

export function SelectField<Values extends FieldValues, Output, Value extends string | number>({
	control,
	name,
	options,
	onChange,
	...notes
}: Bound<Values, Output> & {
	options: readonly Option<Value>[];
	onChange?: (value: Value) => void;
}) {
	const { field, fieldState } = useController({ control, name });
	return (
		<Field {...notes} error={fieldState.error?.message}>
			<Select
				label={notes.label}
				options={options}
				value={field.value}
				onChange={(value: Value) => {
					field.onChange(value);
					onChange?.(value);
				}}
			/>
		</Field>
	);
}

export function CheckboxField<Values extends FieldValues, Output>({
	control,
	name,
	label,
	hint,
}: Bound<Values, Output>) {
	const { field } = useController({ control, name });
	return <Checkbox label={label} hint={hint} checked={field.value} onChange={field.onChange} />;
}
