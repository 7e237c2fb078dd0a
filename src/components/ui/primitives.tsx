import Ionicons from '@expo/vector-icons/Ionicons';
import {
	Pressable,
	Text,
	View,
	type PressableProps,
	type TextProps,
	type ViewProps,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

// What screens are drawn with. See the web twin for why they are not used directly.

type Shared = 'className' | 'children' | 'testID' | 'role' | 'aria-hidden' | 'aria-label';

export type BoxProps = Pick<ViewProps, Shared | 'accessible' | 'collapsable'> & {
	style?: Partial<Record<'height' | 'minHeight' | 'paddingTop' | 'paddingBottom', number>> & {
		width?: number | `${number}%`;
		backgroundColor?: string;
	};
};
export type TouchProps = Pick<ViewProps, Shared | 'aria-checked' | 'aria-expanded'> &
	Pick<PressableProps, 'accessibilityState'> & {
		'aria-current'?: 'page' | boolean;
		disabled?: boolean;
		onPress?: () => void;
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
export type FillProps = { width: `${number}%`; color: string; subject?: string };

export const Box = (props: BoxProps) => <View {...props} />;
export const Touch = (props: TouchProps) => <Pressable role="button" {...props} />;

// `Text` and `Icon` call these two as functions, which spares React a component for each.
export const words = (props: WordsProps) => <Text maxFontSizeMultiplier={2} {...props} />;

export function glyph({ mirrored, ...icon }: GlyphProps) {
	return <Ionicons aria-hidden {...icon} style={mirrored && { transform: [{ scaleX: -1 }] }} />;
}

/** Eases to a new width or colour, unless a list has reused it for another `subject`. */
export function Fill({ width, color, subject }: FillProps) {
	const duration = useReducedMotion() ? 0 : 500;
	const eased = { transitionProperty: 'all', transitionDuration: duration } as const;
	return (
		<Animated.View
			key={subject}
			style={{ height: '100%', borderRadius: 3, width, backgroundColor: color, ...eased }}
		/>
	);
}
