import { View, useWindowDimensions } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { size, space, tone, typeface } from '@/shared/theme';

// The page's and the card's padding, and the card's border. Known without a layout pass.
const MARGINS = 4 * space.lg + 2;
const HEADROOM = 1.2;

/** `bars` is a list of `{tick, name, count}`; a screen reader hears each name with its count. */
export function CountChart({ title, bars, color, max = 1 }) {
  const { width } = useWindowDimensions();
  const theme = {
    background: 'transparent',
    plotBackground: 'transparent',
    axis: tone.border,
    text: tone.text,
    mutedText: tone.quiet,
    series: [tone[color]],
    typography: { fontFamily: typeface, axisLabelSize: 12 },
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${bars.map(({ name, count }) => `${name}, ${count}`).join('. ')}`}
    >
      <View aria-hidden>
        <BarChart
          data={bars}
          xKey="name"
          yKey="count"
          width={Math.min(width, size.column) - MARGINS}
          height={140}
          yDomain={[0, Math.max(max, ...bars.map(({ count }) => count)) * HEADROOM]}
          theme={theme}
          barRadius={5}
          showValuesOnTopOfBars
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          labelStrategy="show"
          formatXLabel={(_name, index) => bars[index].tick}
          formatYLabel={String}
        />
      </View>
    </View>
  );
}
