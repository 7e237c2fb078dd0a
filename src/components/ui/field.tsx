import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/use-locale';
import { problem } from '@/i18n/strings/problem';

import { Icon } from './icon';
import { Box } from './primitives';
import { Caption, Text } from './text';

export type FieldNotes = {
	label: string;
	/** A key of the `problem` strings, or a sentence that is already translated. */
	error?: string;
	/** Asks the user to check the value, without blocking the form. */
	caution?: string;
	hint?: string;
};

const isProblem = (error: string): error is keyof typeof problem.en => error in problem.en;

/** The label above a control, and the one note beneath it. */
export function Field({
	label,
	error,
	caution,
	hint,
	children,
}: FieldNotes & { children: ReactNode }) {
	const { t } = useLocale();
	const alarm = error === undefined ? caution : isProblem(error) ? t(`problem.${error}`) : error;
	const tone = error === undefined ? 'caution' : 'over';
	return (
		<Box className="gap-1.5">
			<Caption>{label}</Caption>
			{children}
			{alarm === undefined ? (
				hint !== undefined && (
					<Text size="small" tone="soft">
						{hint}
					</Text>
				)
			) : (
				<Box role={error === undefined ? undefined : 'alert'} className="flex-row gap-1.5">
					<Icon
						name={error === undefined ? 'warning' : 'alert-circle'}
						tone={tone}
						size={17}
					/>
					<Text size="small" tone={tone} className="flex-1">
						{alarm}
					</Text>
				</Box>
			)}
		</Box>
	);
}

/** The tinted box that every kind of field sits in. */
export function fieldBox(
	{ error, caution }: Pick<FieldNotes, 'error' | 'caution'> = {},
	focused = false
): string {
	const resting = caution === undefined ? 'border-edge' : 'border-caution';
	const border = error === undefined ? (focused ? 'border-brand' : resting) : 'border-over';
	return `min-h-12 flex-row items-center gap-2 rounded-xl border bg-band px-3 ${border}`;
}
