import { Icon } from './icon';
import { Box } from './primitives';
import { Selectable } from './selectable';
import { Text } from './text';

type Props = {
	label: string;
	hint?: string;
	/** Shows the box alone. */ bare?: boolean;
	checked: boolean;
	onChange: (checked: boolean) => void;
};

export function Checkbox({ label, hint, bare, checked, onChange }: Props) {
	return (
		<Selectable
			role="checkbox"
			aria-label={label}
			aria-checked={checked}
			onPress={() => onChange(!checked)}
			className={`min-h-11 min-w-11 flex-row items-center gap-3 active:opacity-60 ${bare ? 'justify-center' : ''}`}
		>
			<Icon
				name={checked ? 'checkbox' : 'square-outline'}
				tone={checked ? 'brand' : 'soft'}
				size={24}
			/>
			{!bare && (
				<Box className="flex-1">
					<Text weight="medium">{label}</Text>
					{hint !== undefined && (
						<Text size="small" tone="soft">
							{hint}
						</Text>
					)}
				</Box>
			)}
		</Selectable>
	);
}
