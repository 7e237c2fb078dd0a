import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import type { Flag } from './status-words';

export function FlagRow({ flags }: { flags: Flag[] }) {
	return (
		<View className="shrink flex-row flex-wrap gap-x-2">
			{flags.map(({ label, icon, tone }) => (
				<View key={label} className="max-w-full flex-row items-center gap-1">
					<Icon name={icon} tone={tone} size={13} />
					<Text
						size="tiny"
						weight={tone === 'caution' || tone === 'over' ? 'medium' : 'regular'}
						tone={tone === 'good' ? 'soft' : tone}
						className="shrink"
					>
						{label}
					</Text>
				</View>
			))}
		</View>
	);
}
