import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { Box } from './primitives';
import { Selectable } from './selectable';
import { Text } from './text';

type Props = {
	label: string;
	icon?: IconName;
	/** Leave it out for a chip that only acts. */
	selected?: boolean;
	role?: 'radio' | 'checkbox' | 'button';
	onPress: () => void;
};

export function Chip({ label, icon, selected, role = 'radio', onPress }: Props) {
	const acts = selected === undefined || role === 'button';
	const tone = selected ? 'page' : 'ink';
	return (
		<Selectable
			role={acts ? 'button' : role}
			aria-checked={acts ? undefined : selected}
			onPress={onPress}
			className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-xl border px-3 active:opacity-60 ${selected ? 'border-brand bg-brand' : 'border-line bg-band'}`}
		>
			{icon && <Icon name={icon} size={16} tone={tone} />}
			<Text size="small" weight="medium" tone={tone} numberOfLines={1} className="shrink">
				{label}
			</Text>
		</Selectable>
	);
}

export function ChipRow({ children }: { children: ReactNode }) {
	return <Box className="flex-row flex-wrap gap-2">{children}</Box>;
}

export type Option<Value> = { value: Value; label: string };

/** One of a few options, all in view. */
export function ChipChoice<Value extends string | number>(props: {
	label: string;
	options: readonly Option<Value>[];
	value: Value;
	onChange: (value: Value) => void;
}) {
	return (
		<Box role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-2">
			{props.options.map(({ value, label }) => (
				<Chip
					key={value}
					label={label}
					selected={value === props.value}
					onPress={() => props.onChange(value)}
				/>
			))}
		</Box>
	);
}
