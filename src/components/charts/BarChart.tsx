import {useFormatters} from '@/i18n/useFormatters';
import {type ColorToken, useColors} from '@/theme/colors';
import {formatYen} from '@aotoji/books/yen';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Card} from '../ui/Card';
import {Text} from '../ui/Text';
import {computeAxisTicks, formatAxisTick} from './valueAxis';

const PLOT_HEIGHT = 108;
const AXIS_LABEL_HEIGHT = 18;
const MIN_BAR_HEIGHT = 2;
/** The half-width characters that fit under the plot on a 320-point screen. */
const AXIS_CHARACTER_COUNT = 24;

interface BarSeries {
  label: string;
  color: ColorToken;
  /** One value for each category; a negative one is drawn downwards. */
  valuesYen: readonly number[];
}

interface BarChartProps {
  title: string;
  /** Short labels such as month numbers or years. Some are skipped when they do not all fit. */
  categories: readonly string[];
  series: readonly BarSeries[];
  /** Makes the bars tappable. `names` are the categories as screen readers speak them. */
  selection?: {index: number | null; names: readonly string[]; onSelect: (index: number) => void};
  /** Shown under the plot. */
  children?: ReactNode;
}

/** Axis labels keep their size, because the plot cannot grow with them. */
function AxisLabel({text, className}: {text: string; className: string}) {
  return (
    <Text variant="caption" color="muted" allowFontScaling={false} className={className}>
      {text}
    </Text>
  );
}

function Legend({series}: Pick<BarChartProps, 'series'>) {
  const colors = useColors();
  return series.map(({label, color}) => (
    <View key={label} className="flex-row items-center gap-1">
      <View className="h-2.5 w-2.5 rounded-full" style={{backgroundColor: colors[color]}} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  ));
}

function Plot({
  categories,
  series,
  selection,
  ticks,
}: Omit<BarChartProps, 'title'> & {ticks: number[]}) {
  const colors = useColors();
  const highestTick = Math.max(...ticks);
  const pointsPerYen = PLOT_HEIGHT / (highestTick - Math.min(...ticks));
  const zeroOffset = highestTick * pointsPerYen;
  return (
    <View className="flex-row" style={{height: PLOT_HEIGHT, marginTop: AXIS_LABEL_HEIGHT / 2}}>
      {ticks.map(tick => (
        <View
          key={`tick${tick}`}
          className={`absolute left-0 right-0 h-px ${tick === 0 ? 'bg-outline' : 'bg-track'}`}
          style={{top: zeroOffset - tick * pointsPerYen}}
        />
      ))}
      {categories.map((_, categoryIndex) => (
        <View
          key={categoryIndex}
          className={`flex-1 flex-row justify-center gap-px rounded px-px ${categoryIndex === selection?.index ? 'bg-accent-tint' : ''}`}
        >
          {series.map(({label, color, valuesYen}) => {
            const valueYen = valuesYen[categoryIndex] ?? 0;
            const height =
              valueYen === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, Math.abs(valueYen) * pointsPerYen);
            return (
              <View
                key={label}
                className={`max-w-7 ${valueYen < 0 ? 'rounded-b' : 'rounded-t'}`}
                style={{
                  width: `${Math.floor(72 / series.length)}%`,
                  height,
                  marginTop: valueYen < 0 ? zeroOffset : zeroOffset - height,
                  backgroundColor: colors[color],
                }}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

function CategoryAxis({categories}: Pick<BarChartProps, 'categories'>) {
  const labelLength = Math.max(1, ...categories.map(category => category.length));
  const labelInterval = Math.ceil((categories.length * labelLength) / AXIS_CHARACTER_COUNT);
  return (
    <View className="mt-1 flex-row">
      {categories.map((category, index) => (
        <View key={index} className="flex-1 items-center">
          {index % labelInterval === 0 && (
            <AxisLabel text={category} className="w-20 text-center" />
          )}
        </View>
      ))}
    </View>
  );
}

/** A card with a title, a legend for two or more series, and grouped bars of yen amounts. */
export function BarChart({title, categories, series, selection, children}: BarChartProps) {
  const {language} = useFormatters();
  const ticks = computeAxisTicks(series.flatMap(({valuesYen}) => valuesYen));
  const spokenValues = (selection?.names ?? categories).map((category, index) => {
    const values = series.map(
      ({label, valuesYen}) => `${label} ${formatYen(valuesYen[index] ?? 0)}`,
    );
    return `${category}: ${values.join(', ')}`;
  });
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text role="heading" aria-level={2} variant="label" className="grow">
          {title}
        </Text>
        {series.length > 1 && (
          <View className="max-w-full flex-row flex-wrap gap-x-3">
            <Legend series={series} />
          </View>
        )}
      </View>
      <View
        accessible={!selection}
        role={selection ? 'radiogroup' : 'img'}
        aria-label={selection ? title : spokenValues.join('; ')}
        className="flex-row gap-2"
      >
        <View className="justify-between" style={{height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT}}>
          {ticks.map(tick => (
            <AxisLabel key={tick} text={formatAxisTick(tick, language)} className="text-right" />
          ))}
        </View>
        <View className="flex-1">
          <Plot categories={categories} series={series} selection={selection} ticks={ticks} />
          <CategoryAxis categories={categories} />
          {selection && (
            <View className="absolute inset-0 flex-row">
              {spokenValues.map((spokenValue, index) => (
                <Pressable
                  key={index}
                  role="radio"
                  aria-label={spokenValue}
                  aria-checked={index === selection.index}
                  onPress={() => selection.onSelect(index)}
                  className="flex-1"
                />
              ))}
            </View>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}
