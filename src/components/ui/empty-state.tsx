import type { ReactNode } from 'react';

import { IconDisc, type IconName } from './icon';
import { Box } from './primitives';
import { Text } from './text';

type Props = {
	icon: IconName;
	title: string;
	message?: string;
	/** The next action. */ children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: Props) {
	return (
		<Box className="items-center gap-3 px-8 py-10">
			<IconDisc name={icon} tone="brand" size={56} />
			<Text size="lead" weight="semibold" centred>
				{title}
			</Text>
			{message !== undefined && (
				<Text tone="soft" centred>
					{message}
				</Text>
			)}
			{children}
		</Box>
	);
}
