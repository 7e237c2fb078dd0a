import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { axisTicks } from '@/domain/charts';
import type { Minor } from '@/domain/money';
import { useLocale } from '@/hooks/use-locale';
import { usePalette } from '@/hooks/use-palette';
import { haptics } from '@/services/haptics';

const HEIGHT = 210;
/** Half an axis label, which is centred on its line. */
const MARGIN = 10;
const LABEL_WIDTH = 56;

/** `x` gives the middle of a slot. */
type Scale = {
	x: (index: number) => number;
	y: (value: Minor) => number;
	slot: number;
	height: number;
};

type Props = {
	description: string;
	/** One for each slot along the time axis. An empty one is not shown. */
	labels: string[];
	values: Minor[];
	selected: number;
	onSelect: (index: number) => void;
	/** Drawn behind the grid lines. */
	highlight: (scale: Scale) => ReactNode;
	children: (scale: Scale) => ReactNode;
};

/** The axes and the tap area that both charts share. Time runs in the direction of reading. */
export function Plot({
	description,
	labels,
	values,
	selected,
	onSelect,
	highlight,
	children,
}: Props) {
	const { amount, isRtl } = useLocale();
	const palette = usePalette();
	const [width, setWidth] = useState(0);
	const ticks = axisTicks(values).reverse();
	const [most, least] = [Math.max(...ticks), Math.min(...ticks)];
	const slot = width / labels.length;
	const scale: Scale = {
		x: (index) => (index + 0.5) * slot,
		y: (value) => MARGIN + ((most - value) / (most - least)) * (HEIGHT - 2 * MARGIN),
		slot,
		height: HEIGHT,
	};

	function tap(fromLeft: number) {
		const index = Math.floor((isRtl ? width - fromLeft : fromLeft) / slot);
		haptics.select();
		onSelect(Math.min(labels.length - 1, Math.max(0, index)));
	}

	return (
		<View accessible role="img" aria-label={description} className="flex-row gap-1.5 px-gutter">
			<View className="items-end justify-between" style={{ height: HEIGHT }}>
				{ticks.map((tick) => (
					<View key={tick} className="justify-center" style={{ height: 2 * MARGIN }}>
						<Text size="tiny" tone="soft" maxFontSizeMultiplier={1.15}>
							{amount(tick)}
						</Text>
					</View>
				))}
			</View>
			<View
				testID="plot"
				className="flex-1"
				pointerEvents="box-only"
				onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
				onStartShouldSetResponder={() => true}
				onResponderRelease={(event) => tap(event.nativeEvent.locationX)}
			>
				<Svg width="100%" height={HEIGHT}>
					{width > 0 && (
						<G transform={isRtl ? `translate(${width} 0) scale(-1 1)` : undefined}>
							{highlight(scale)}
							{ticks.map((tick) => (
								<Line
									key={tick}
									x1={0}
									x2={width}
									y1={scale.y(tick)}
									y2={scale.y(tick)}
									stroke={tick === 0 ? palette.edge : palette.line}
								/>
							))}
							{children(scale)}
						</G>
					)}
				</Svg>
				<View className="h-5 flex-row">
					{labels.map((label, index) => (
						<View key={index} className="w-0 flex-1 items-center">
							{label !== '' && (
								<View style={{ width: LABEL_WIDTH }}>
									<Text
										size="tiny"
										centred
										numberOfLines={1}
										maxFontSizeMultiplier={1.15}
										tone={index === selected ? 'ink' : 'soft'}
									>
										{label}
									</Text>
								</View>
							)}
						</View>
					))}
				</View>
			</View>
		</View>
	);
}
