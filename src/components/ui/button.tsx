import type { Tone } from '@/theme/palette';

import { Icon, type IconName } from './icon';
import { Touch, type TouchProps } from './primitives';
import { Text } from './text';

const KINDS = {
	primary: ['min-h-12 rounded-xl bg-brand px-5', 'page'],
	secondary: ['min-h-11 rounded-xl border border-edge px-3.5', 'ink'],
	link: ['min-h-11 min-w-11', 'brand'],
	quiet: ['min-h-11 min-w-11', 'soft'],
	danger: ['min-h-11 min-w-11', 'over'],
} satisfies Record<string, [string, Tone]>;

type Props = Omit<TouchProps, 'children'> & { label: string };

export function Button({
	label,
	kind = 'primary',
	icon,
	small,
	largestScale = 2,
	className = '',
	...rest
}: Props & { kind?: keyof typeof KINDS; icon?: IconName; small?: boolean; largestScale?: number }) {
	const [shape, tone] = KINDS[kind];
	return (
		<Touch
			className={`max-w-full flex-row items-center justify-center gap-2 py-1.5 active:opacity-60 ${shape} ${rest.disabled ? 'opacity-40' : ''} ${className}`}
			{...rest}
		>
			{icon && <Icon name={icon} tone={tone} size={18} />}
			<Text
				size={small ? 'small' : 'body'}
				weight={kind === 'quiet' ? 'medium' : 'semibold'}
				tone={tone}
				centred
				maxFontSizeMultiplier={largestScale}
				className="shrink"
			>
				{label}
			</Text>
		</Touch>
	);
}

export function IconButton({
	label,
	icon,
	tone = 'ink',
	className = '',
	...rest
}: Props & { icon: IconName; tone?: Tone }) {
	return (
		<Touch
			aria-label={label}
			className={`h-11 w-11 items-center justify-center rounded-full active:bg-line ${className}`}
			{...rest}
		>
			<Icon name={icon} tone={tone} size={22} />
		</Touch>
	);
}
