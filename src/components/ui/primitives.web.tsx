import Ionicons from '@expo/vector-icons/Ionicons';

import type { BoxProps, FillProps, GlyphProps, TouchProps, WordsProps } from './primitives';

// Plain elements. react-native-web's View, Pressable and Text set up touch, layout and style handling for
// each instance, which was most of the time that a month took to draw.

export function Box({ className = '', testID, accessible: _, collapsable: __, ...rest }: BoxProps) {
	return <div className={`box ${className}`} data-testid={testID} {...rest} />;
}

export function Touch({
	className = '',
	testID,
	onPress,
	accessibilityState: _,
	...rest
}: TouchProps) {
	return (
		<button
			type="button"
			className={`box ${className}`}
			data-testid={testID}
			onClick={() => onPress?.()}
			{...rest}
		/>
	);
}

const CLAMPS = ['', 'truncate', 'line-clamp-2', 'line-clamp-3'];

export function words({
	className = '',
	testID,
	numberOfLines = 0,
	maxFontSizeMultiplier: _,
	adjustsFontSizeToFit: __,
	...rest
}: WordsProps) {
	return (
		<span
			dir="auto"
			className={`words ${CLAMPS[numberOfLines]} ${className}`}
			data-testid={testID}
			{...rest}
		/>
	);
}

export function glyph({ name, size, color, mirrored }: GlyphProps) {
	return (
		<span
			aria-hidden
			className={mirrored ? 'glyph mirrored' : 'glyph'}
			style={{ fontSize: size, color }}
			data-glyph={String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
		/>
	);
}

/** It does not ease here: a browser would lay the page out again for every frame of it. */
export function Fill({ width, color }: FillProps) {
	return <div className="h-full rounded-full" style={{ width, backgroundColor: color }} />;
}
