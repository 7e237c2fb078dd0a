import Ionicons from '@expo/vector-icons/Ionicons';
import { Text, View, type TextProps, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

// What the busiest screens are drawn with. See the web twin for why they are not used directly.

type Shared = 'className' | 'children' | 'testID' | 'role' | 'aria-hidden' | 'aria-label';

export type BoxProps = Pick<ViewProps, Shared | 'accessible'> & {
	style?: { width?: number | `${number}%`; height?: number };
};
export type WordsProps = Pick<
	TextProps,
	Shared | 'numberOfLines' | 'maxFontSizeMultiplier' | 'adjustsFontSizeToFit'
> & { 'aria-level'?: number; 'aria-live'?: 'polite' };
export type GlyphProps = {
	name: keyof typeof Ionicons.glyphMap;
	size: number;
	color: string;
	mirrored: boolean;
};
export type FillProps = { width: `${number}%`; color: string; duration: number };

export const Box = (props: BoxProps) => <View {...props} />;
export const Words = (props: WordsProps) => <Text maxFontSizeMultiplier={2} {...props} />;

export function Glyph({ mirrored, ...icon }: GlyphProps) {
	return <Ionicons aria-hidden {...icon} style={mirrored && { transform: [{ scaleX: -1 }] }} />;
}

/** Eases to a new width or colour. */
export function Fill({ width, color, duration }: FillProps) {
	const eased = { transitionProperty: 'all', transitionDuration: duration } as const;
	return (
		<Animated.View
			style={{ height: '100%', borderRadius: 3, width, backgroundColor: color, ...eased }}
		/>
	);
}
