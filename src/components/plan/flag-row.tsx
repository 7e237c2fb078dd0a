import { Icon } from '@/components/ui/icon';
import { Box } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';

import type { Flag } from './status-words';

export function FlagRow({ flags }: { flags: Flag[] }) {
	return (
		<Box className="shrink flex-row flex-wrap gap-x-2">
			{flags.map(({ label, icon, tone }, index) => (
				<Box key={index} className="max-w-full flex-row items-center gap-1">
					<Icon name={icon} tone={tone} size={13} />
					<Text
						size="tiny"
						weight={tone === 'caution' || tone === 'over' ? 'medium' : 'regular'}
						tone={tone === 'good' ? 'soft' : tone}
						className="shrink"
					>
						{label}
					</Text>
				</Box>
			))}
		</Box>
	);
}
