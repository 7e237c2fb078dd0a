import { Pressable, type PressableProps } from 'react-native';

import { haptics } from '@/services/haptics';

type Props = Omit<PressableProps, 'onPress'> & {
	role: 'checkbox' | 'radio' | 'link' | 'button';
	onPress: () => void;
};

/** The keys that a browser gives these roles, and react-native-web does not. */
const KEYS = { checkbox: ' ', radio: ' ', link: 'Enter', button: null };

/** A control that chooses something: it ticks when pressed. */
export function Selectable({ role, onPress, ...rest }: Props) {
	const select = () => {
		haptics.select();
		onPress();
	};
	const webKeys = {
		onKeyDown: (event: KeyboardEvent) => {
			if (event.key !== KEYS[role]) return;
			event.preventDefault();
			select();
		},
	};
	return <Pressable role={role} onPress={select} {...webKeys} {...rest} />;
}
