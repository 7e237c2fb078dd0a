import { Box } from '@/components/ui/primitives';
import { Caption, Text } from '@/components/ui/text';
import type { Minor } from '@/domain/money';
import { useLocale } from '@/hooks/use-locale';
import { usePalette } from '@/hooks/use-palette';
import { useSettings } from '@/hooks/use-settings';
import type { Palette } from '@/theme/palette';

export type Series = { name: string; colour: keyof Palette; dashed?: boolean };
/** One value for each series. Null where there is none. */
export type Reading = { title: string; values: (Minor | null)[] };

function useFigure() {
	const { amount } = useLocale();
	return (value: Minor | null | undefined) => (value == null ? '–' : amount(value));
}

/** The legend, with the values of the month or day that was tapped. */
export function Legend({ series, reading }: { series: Series[]; reading: Reading | undefined }) {
	const { facts, currency } = useLocale();
	const settings = useSettings();
	const palette = usePalette();
	const figure = useFigure();
	return (
		<Box testID="legend" aria-live="polite" className="gap-1 px-gutter pb-3">
			<Caption>{facts(reading?.title, currency(settings.currency))}</Caption>
			<Box className="flex-row flex-wrap gap-x-4">
				{series.map(({ name, colour, dashed }, index) => (
					<Box key={name} accessible className="grow">
						<Box className="flex-row items-center gap-1.5">
							<Box className={dashed ? 'w-4 flex-row justify-between' : ''}>
								<Box
									className={dashed ? 'h-0.5 w-1.5' : 'h-2.5 w-2.5 rounded-sm'}
									style={{ backgroundColor: palette[colour] }}
								/>
								{dashed && (
									<Box
										className="h-0.5 w-1.5"
										style={{ backgroundColor: palette[colour] }}
									/>
								)}
							</Box>
							<Text size="small" tone="soft">
								{name}
							</Text>
						</Box>
						<Text size="lead" weight="semibold">
							{figure(reading?.values[index])}
						</Text>
					</Box>
				))}
			</Box>
		</Box>
	);
}

const CELL = 'flex-1 items-end';

/** The chart as text. A screen reader hears each row as one sentence. */
export function ValueTable({
	heading,
	series,
	readings,
}: {
	heading: string;
	series: Series[];
	readings: Reading[];
}) {
	const { t, facts } = useLocale();
	const figure = useFigure();
	const spoken = ({ title, values }: Reading) =>
		facts(
			title,
			...series.map(
				({ name }, index) =>
					`${name} ${values[index] == null ? t('charts.none') : figure(values[index])}`
			)
		);
	return (
		<Box className="pt-4">
			<Box aria-hidden className="flex-row gap-2 bg-band px-gutter py-2">
				<Caption className="flex-1">{heading}</Caption>
				{series.map(({ name }) => (
					<Box key={name} className={CELL}>
						<Caption className="max-w-full">{name}</Caption>
					</Box>
				))}
			</Box>
			<Box role="list">
				{readings.map((reading) => (
					<Box
						key={reading.title}
						accessible
						role="listitem"
						aria-label={spoken(reading)}
						className="flex-row items-center gap-2 border-b border-line px-gutter py-2.5"
					>
						<Text size="small" weight="medium" className="flex-1">
							{reading.title}
						</Text>
						{reading.values.map((value, index) => (
							<Box key={index} className={CELL}>
								<Text
									size="small"
									tone={value === null ? 'soft' : 'ink'}
									className="max-w-full"
								>
									{figure(value)}
								</Text>
							</Box>
						))}
					</Box>
				))}
			</Box>
		</Box>
	);
}
