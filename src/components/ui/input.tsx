import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { usePalette } from '@/hooks/use-palette';

import { fieldBox, type FieldNotes } from './field';
import { Icon, type IconName } from './icon';
import { Box } from './primitives';

export type InputProps = TextInputProps &
	Omit<FieldNotes, 'hint'> & {
		ref?: Ref<TextInput>;
		large?: boolean;
		icon?: IconName;
		suffix?: ReactNode;
	};

/** A text box. Its label is for screen readers: wrap it in `Field` to show one. */
export function Input({
	label,
	error,
	caution,
	large,
	icon,
	suffix,
	onBlur,
	placeholder,
	className = '',
	...rest
}: InputProps) {
	const { isRtl } = useLocale();
	const palette = usePalette();
	const [focused, setFocused] = useState(false);
	const type = large ? 'font-semibold text-[28px]' : 'font-regular text-[16px]';
	return (
		<Box className={fieldBox({ error, caution }, focused)}>
			{icon && <Icon name={icon} size={18} />}
			<TextInput
				aria-label={label}
				aria-invalid={error !== undefined}
				// An empty box has no letter to take its direction from.
				placeholder={placeholder && isRtl ? `\u2067${placeholder}\u2069` : placeholder}
				placeholderTextColor={palette.soft}
				maxFontSizeMultiplier={2}
				onFocus={() => setFocused(true)}
				onBlur={(event) => {
					setFocused(false);
					onBlur?.(event);
				}}
				className={`min-h-11 w-0 flex-1 py-2.5 web:py-1.5 text-ink web:leading-[1.7] web:outline-none ${type} ${className}`}
				// Unlike a Text, an input's sides do not swap in Arabic.
				style={{
					textAlign: isRtl ? 'right' : 'left',
					textAlignVertical: rest.multiline ? 'top' : 'center',
				}}
				{...rest}
			/>
			{suffix}
		</Box>
	);
}

export function SearchInput(props: Omit<InputProps, 'icon'>) {
	return (
		<Input
			icon="search-outline"
			placeholder={props.label}
			autoCorrect={false}
			autoCapitalize="none"
			maxLength={100}
			returnKeyType="search"
			{...props}
		/>
	);
}
