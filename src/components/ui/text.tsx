import type { Tone } from '@/theme/palette';

import { words, type WordsProps } from './primitives';

// Tailwind only finds class names that are written out whole.
const SIZES = {
	tiny: 'text-tiny',
	small: 'text-small',
	body: 'text-body',
	lead: 'text-lead',
	title: 'text-title',
	hero: 'text-hero',
};
const WEIGHTS = {
	regular: 'font-regular',
	medium: 'font-medium',
	semibold: 'font-semibold',
	bold: 'font-bold',
};
const TONES: Record<Tone, string> = {
	ink: 'text-ink',
	soft: 'text-soft',
	brand: 'text-brand',
	good: 'text-good',
	caution: 'text-caution',
	over: 'text-over',
	goal: 'text-goal',
	page: 'text-page',
};
// On phones `left` means the start edge. On web it means left.
const SIDES = { start: 'text-left web:rtl:text-right', end: 'text-right web:rtl:text-left' };

type Props = WordsProps & {
	size?: keyof typeof SIZES;
	weight?: keyof typeof WEIGHTS;
	tone?: Tone;
	align?: keyof typeof SIDES;
	centred?: boolean;
};

export function Text({
	size = 'body',
	weight = 'regular',
	tone = 'ink',
	align = 'start',
	centred,
	className = '',
	...rest
}: Props) {
	const look = `${SIZES[size]} ${WEIGHTS[weight]} ${TONES[tone]} ${centred ? 'text-center' : SIDES[align]}`;
	return words({ className: `${look} ${className}`, ...rest });
}

/** The small capitals of bands and field labels. */
export function Caption({ className = '', ...rest }: Props) {
	return (
		<Text
			size="tiny"
			weight="medium"
			tone="soft"
			className={`uppercase ${className}`}
			{...rest}
		/>
	);
}
