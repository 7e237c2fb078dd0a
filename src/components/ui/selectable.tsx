import { haptics } from '@/services/haptics';

import { Touch, type TouchProps } from './primitives';

/** A control that chooses something: it ticks when pressed. */
export function Selectable({ onPress, ...rest }: TouchProps & { onPress: () => void }) {
	const select = () => {
		haptics.select();
		onPress();
	};
	return <Touch onPress={select} {...rest} />;
}
