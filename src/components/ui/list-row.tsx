import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { Box, Touch } from './primitives';
import { Text } from './text';

type Props = {
	title: string;
	detail?: string;
	value?: string;
	icon?: IconName;
	danger?: boolean;
	/** With this the row is a button, and shows a chevron unless it has `children`. */
	onPress?: () => void;
	/** Goes at the end edge. */
	children?: ReactNode;
};

const ROW = 'min-h-14 flex-row items-center gap-3 border-b border-line px-gutter py-2';

export function ListRow({ title, detail, value, icon, danger, onPress, children }: Props) {
	const content = (
		<>
			{icon && <Icon name={icon} tone={danger ? 'over' : 'soft'} />}
			<Box className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
				<Box className="shrink">
					<Text weight="medium" tone={danger ? 'over' : 'ink'}>
						{title}
					</Text>
					{detail !== undefined && (
						<Text size="small" tone="soft">
							{detail}
						</Text>
					)}
				</Box>
				{value !== undefined && (
					<Text tone="soft" className="shrink">
						{value}
					</Text>
				)}
			</Box>
			{children ?? (onPress && !danger && <Icon name="chevron-forward" size={16} />)}
		</>
	);
	if (!onPress) return <Box className={ROW}>{content}</Box>;
	return (
		<Touch onPress={onPress} className={`${ROW} active:bg-band`}>
			{content}
		</Touch>
	);
}
