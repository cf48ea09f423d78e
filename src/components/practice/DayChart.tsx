import { format } from 'date-fns/format';
import { memo } from 'react';
import { View } from 'react-native';
import type { DayCount } from '../../cards/progress';
import { countLabel } from '../../text/labels';
import { space, themedStyles } from '../../theme';
import { AppText, Inline, Panel } from '../ui';

const TALLEST_BAR = 80;
const SHORTEST_BAR = 4;

interface Props {
  title: string;
  /** What the bars count. */
  noun: string;
  days: DayCount[];
  /** Spread along the foot. With one for each bar, the bars show their counts too. */
  ticks: string[];
}

function ChartLabel({ children }: { children: string }) {
  return (
    <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.1}>
      {children}
    </AppText>
  );
}

/** A bar a day. */
export default memo(function DayChart({ title, noun, days, ticks }: Props) {
  const styles = useStyles();
  const labelsEachBar = ticks.length === days.length;
  const most = Math.max(1, ...days.map(({ count }) => count));
  const total = countLabel(
    days.reduce((sum, { count }) => sum + count, 0),
    noun,
  );
  const spoken = days
    .filter(({ count }) => count > 0)
    .map(({ day, count }) => `${format(day, 'd MMMM')}: ${count}`);

  return (
    <Panel
      accessible
      role="img"
      aria-label={[`${title}: ${total}`, ...spoken].join('. ')}
    >
      <Inline wrap style={styles.spread}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small" tone="secondary">
          {total}
        </AppText>
      </Inline>
      <View style={styles.bars}>
        {days.map(({ count }, index) => (
          <View key={index} style={styles.column}>
            {labelsEachBar && count > 0 && (
              <ChartLabel>{String(count)}</ChartLabel>
            )}
            <View
              style={[
                styles.bar,
                count > 0 && styles.filled,
                {
                  height:
                    SHORTEST_BAR +
                    (count / most) * (TALLEST_BAR - SHORTEST_BAR),
                },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.spread}>
        {ticks.map(tick => (
          <View key={tick} style={labelsEachBar && styles.column}>
            <ChartLabel>{tick}</ChartLabel>
          </View>
        ))}
      </View>
    </Panel>
  );
});

const useStyles = themedStyles(colors => ({
  spread: { flexDirection: 'row', justifyContent: 'space-between' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: space.xs },
  column: { flex: 1, alignItems: 'center' },
  bar: { width: '64%', borderRadius: 4, backgroundColor: colors.hairline },
  filled: { backgroundColor: colors.accent },
}));
