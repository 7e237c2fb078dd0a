import { useState } from 'react';
import { Circle, Line, Polyline } from 'react-native-svg';

import { MonthStepper } from '@/components/ui/month-stepper';
import { readChartMonths } from '@/db/chart-months';
import { dayIn, monthOf, type Month } from '@/domain/calendar';
import { dailySeries, hasSpending, type ChartMonth } from '@/domain/charts';
import type { Minor } from '@/domain/money';
import { useLocale } from '@/hooks/use-locale';
import { usePalette } from '@/hooks/use-palette';
import { useRead } from '@/hooks/use-read';
import { useToday } from '@/hooks/use-today';

import { Legend, ValueTable, type Series } from './chart-values';
import { NoSpending } from './no-spending';
import { Plot } from './plot';

function MonthLines({ data }: { data: ChartMonth }) {
	const { t, fullDay } = useLocale();
	const palette = usePalette();
	const days = dailySeries(data, useToday());
	const actuals = days.flatMap(({ actual }) => actual ?? []);
	const paces = days.map(({ pace }) => pace);
	const [tapped, select] = useState<number | null>(null);
	const selected = tapped ?? actuals.length - 1;
	const selectedActual = actuals[selected];

	const series: Series[] = [
		{ name: t('charts.spentSoFar'), colour: 'brand' },
		{ name: t('charts.pace'), colour: 'soft', dashed: true },
	];
	const readings = days.map(({ day, actual, pace }) => ({
		title: fullDay(dayIn(data.month, day)),
		values: [actual, pace],
	}));
	return (
		<>
			<Legend series={series} reading={readings[selected]} />
			<Plot
				description={t('charts.dailyDescription')}
				labels={days.map(({ day }) => (day === 1 || day % 5 === 0 ? String(day) : ''))}
				values={[...actuals, ...paces]}
				selected={selected}
				onSelect={select}
				highlight={({ x, height }) => (
					<Line
						x1={x(selected)}
						x2={x(selected)}
						y1={0}
						y2={height}
						stroke={palette.edge}
					/>
				)}
			>
				{({ x, y }) => {
					const points = (values: Minor[]) =>
						values.map((value, index) => `${x(index)},${y(value)}`).join(' ');
					return (
						<>
							<Polyline
								points={points(paces)}
								fill="none"
								stroke={palette.soft}
								strokeWidth={1.5}
								strokeDasharray="6 4"
							/>
							<Polyline
								points={points(actuals)}
								fill="none"
								stroke={palette.brand}
								strokeWidth={2.5}
								strokeLinecap="round"
								strokeLinejoin="round"
							/>
							{selectedActual !== undefined && (
								<Circle
									cx={x(selected)}
									cy={y(selectedActual)}
									r={4}
									fill={palette.brand}
								/>
							)}
						</>
					);
				}}
			</Plot>
			<ValueTable
				heading={t('charts.day')}
				series={series}
				readings={readings.slice(0, actuals.length).reverse()}
			/>
		</>
	);
}

export function DailyChart() {
	const current = monthOf(useToday());
	const [chosen, choose] = useState<Month | null>(null);
	const month = chosen ?? current;
	const data = useRead(['daily-chart', month, current], (db) =>
		readChartMonths(db, month, 1, current)
	)?.[0];
	return (
		<>
			<MonthStepper month={month} onChange={choose} />
			{data &&
				(hasSpending(data) ? <MonthLines key={data.month} data={data} /> : <NoSpending />)}
		</>
	);
}
