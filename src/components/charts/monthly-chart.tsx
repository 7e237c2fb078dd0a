import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Rect } from 'react-native-svg';

import { readChartMonths } from '@/db/chart-months';
import { monthOf } from '@/domain/calendar';
import { actualOf, hasSpending } from '@/domain/charts';
import { HISTORY_MONTHS } from '@/domain/month-summary';
import { useLocale } from '@/hooks/use-locale';
import { usePalette } from '@/hooks/use-palette';
import { useRead } from '@/hooks/use-read';
import { useToday } from '@/hooks/use-today';

import { Legend, ValueTable, type Series } from './chart-values';
import { NoSpending } from './no-spending';
import { Plot } from './plot';

/** So that a small amount is not mistaken for none. */
const SHORTEST_BAR = 2;
/** Arabic month names have no short form, so on a narrower screen the axis numbers them. */
const WIDTH_FOR_ARABIC_NAMES = 375;

export function MonthlyChart() {
	const locale = useLocale();
	const { t } = locale;
	const palette = usePalette();
	const numbered = useWindowDimensions().width < WIDTH_FOR_ARABIC_NAMES && locale.isRtl;
	const current = monthOf(useToday());
	const months = useRead(['chart', current], (db) =>
		readChartMonths(db, current, HISTORY_MONTHS, current)
	);
	const [selected, select] = useState(HISTORY_MONTHS - 1);
	if (!months) return null;
	if (!months.some(hasSpending)) return <NoSpending />;

	const series: Series[] = [
		{ name: t('charts.salary'), colour: 'goal' },
		{ name: t('charts.planned'), colour: 'edge' },
		{ name: t('charts.actual'), colour: 'brand' },
	];
	const readings = months.map((month) => ({
		title: locale.shortMonth(month.month),
		month: month.month,
		values: [month.salary, month.planned, actualOf(month)],
	}));
	const shown = readings[selected];
	return (
		<>
			<Legend
				series={series}
				reading={shown && { ...shown, title: locale.month(shown.month) }}
			/>
			<Plot
				description={t('charts.monthlyDescription')}
				labels={readings.map(({ title, month }) =>
					numbered ? String(Number(month.slice(5))) : title
				)}
				values={readings.flatMap(({ values }) => values.map((value) => value ?? 0))}
				selected={selected}
				onSelect={select}
				highlight={({ slot, height }) => (
					<Rect
						x={selected * slot}
						y={0}
						width={slot}
						height={height}
						rx={8}
						fill={palette.band}
					/>
				)}
			>
				{({ x, y, slot }) =>
					readings.flatMap(({ month, values }, index) =>
						series.map(({ name, colour }, place) => {
							const value = values[place];
							if (!value) return null;
							const height = Math.max(SHORTEST_BAR, Math.abs(y(value) - y(0)));
							return (
								<Rect
									key={month + name}
									testID="bar"
									x={x(index) + slot * ((place - 1) * 0.24 - 0.1)}
									y={value > 0 ? y(0) - height : y(0)}
									width={slot * 0.2}
									height={height}
									rx={2}
									fill={palette[colour]}
								/>
							);
						})
					)
				}
			</Plot>
			<ValueTable
				heading={t('charts.month')}
				series={series}
				readings={[...readings].reverse()}
			/>
		</>
	);
}
