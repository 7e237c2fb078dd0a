import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export type ScrollerProps = {
	children: ReactNode;
	className?: string;
	role?: 'group';
	'aria-label'?: string;
};

/** Scrolls what it holds, inside another too. */
export function Scroller(props: ScrollerProps) {
	return <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" {...props} />;
}

/** Keeps the focused field above the keyboard. */
export function FormScroller({ children }: { children: ReactNode }) {
	return (
		<KeyboardAwareScrollView bottomOffset={48} keyboardShouldPersistTaps="handled">
			{children}
		</KeyboardAwareScrollView>
	);
}
