import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { usePalette } from '@/hooks/use-palette';
import { FONTS } from '@/theme/fonts';

import type { Option } from './chip';
import { fieldBox } from './field';
import { Icon } from './icon';
import { Box, Touch } from './primitives';
import { Text } from './text';

type Props<Value> = {
	label: string;
	options: readonly Option<Value>[];
	value: Value;
	onChange: (value: Value) => void;
};

/** The platform's own list: a wheel that unfolds on iOS, a menu elsewhere. */
export function Select<Value extends string | number>({
	label,
	options,
	value,
	onChange,
}: Props<Value>) {
	const { facts } = useLocale();
	const palette = usePalette();
	const [unfolded, setUnfolded] = useState(false);
	const chosen = options.find((option) => option.value === value)?.label;
	const isWheel = Platform.OS === 'ios';
	const type = { color: palette.ink, fontFamily: FONTS.regular, fontSize: 16 };
	const picker = (
		<Picker
			aria-label={label}
			selectedValue={value}
			onValueChange={(_, index) => {
				const picked = options[index];
				// Android also fires this on mount.
				if (picked && picked.value !== value) onChange(picked.value);
			}}
			dropdownIconColor={palette.soft}
			itemStyle={type}
			style={
				isWheel
					? undefined
					: {
							...type,
							flex: 1,
							width: '100%',
							minHeight: 46,
							borderWidth: 0,
							backgroundColor: palette.band,
						}
			}
		>
			{options.map((option) => (
				<Picker.Item key={option.value} label={option.label} value={option.value} />
			))}
		</Picker>
	);
	if (!isWheel) return <Box className={fieldBox()}>{picker}</Box>;
	return (
		<Box>
			<Touch
				aria-label={facts(label, chosen)}
				aria-expanded={unfolded}
				onPress={() => setUnfolded(!unfolded)}
				className={`${fieldBox({}, unfolded)} active:opacity-60`}
			>
				<Text className="flex-1">{chosen}</Text>
				<Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={18} />
			</Touch>
			{unfolded && picker}
		</Box>
	);
}
