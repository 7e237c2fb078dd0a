import Ionicons from '@expo/vector-icons/Ionicons';

import type { BoxProps, FillProps, GlyphProps, WordsProps } from './primitives';

// Plain elements. react-native-web's View and Text set up touch, layout and style handling for
// each instance, which was most of the time that a month took to draw.

export function Box({ className = '', testID, accessible: _, ...rest }: BoxProps) {
	return <div className={`box ${className}`} data-testid={testID} {...rest} />;
}

export function Words({
	className = '',
	testID,
	numberOfLines,
	maxFontSizeMultiplier: _,
	adjustsFontSizeToFit: __,
	...rest
}: WordsProps) {
	const clamp =
		numberOfLines === undefined ? '' : numberOfLines === 1 ? 'truncate' : 'line-clamp-1';
	return (
		<span
			dir="auto"
			className={`words ${clamp} ${className}`}
			style={{ WebkitLineClamp: numberOfLines }}
			data-testid={testID}
			{...rest}
		/>
	);
}

export function Glyph({ name, size, color, mirrored }: GlyphProps) {
	const style = {
		font: `${size}px ${Ionicons.getFontFamily()}`,
		color,
		scale: mirrored ? '-1 1' : undefined,
	};
	return (
		<span
			aria-hidden
			className="glyph"
			style={style}
			data-glyph={String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
		/>
	);
}

export function Fill({ width, color, duration }: FillProps) {
	return (
		<div
			className="h-full rounded-full"
			style={{ width, backgroundColor: color, transition: `all ${duration}ms` }}
		/>
	);
}
