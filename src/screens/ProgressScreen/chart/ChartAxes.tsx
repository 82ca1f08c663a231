import { format } from 'date-fns/format';
import { StyleSheet, type TextProps } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { parseLocalDate } from '../../../rules/dates';
import type { XpBar } from '../../../rules/xpChart';
import type { LocalDate } from '../../../types/fields';

/** A label has only the width of one column, so its growth is capped. */
export const chartTextProps = {
  variant: 'caption',
  color: 'secondaryText',
  maxFontSizeMultiplier: 1.25,
} as const;

interface AxisProps {
  bars: XpBar[];
  today: LocalDate;
}

interface AxisLabelProps extends Pick<TextProps, 'style'> {
  date: LocalDate;
  today: LocalDate;
  pattern: string;
}

function AxisLabel({ date, today, pattern, style }: AxisLabelProps) {
  const textProps = { ...chartTextProps, numberOfLines: 1, adjustsFontSizeToFit: true, style };
  return date === today ? (
    <AppText {...textProps} weight="bold" color="accentText">
      Today
    </AppText>
  ) : (
    <AppText {...textProps}>{format(parseLocalDate(date), pattern)}</AppText>
  );
}

/** Labels every bar with its weekday. */
export function WeekdayAxis({ bars, today }: AxisProps) {
  return bars.map(({ date }) => (
    <AxisLabel key={date} date={date} today={today} pattern="EEE" style={styles.column} />
  ));
}

/** Labels the first, middle and last bars with their dates. */
export function DateAxis({ bars, today }: AxisProps) {
  const labelledIndices = [0, Math.floor(bars.length / 2), bars.length - 1];
  return bars
    .filter((_, index) => labelledIndices.includes(index))
    .map(({ date }) => <AxisLabel key={date} date={date} today={today} pattern="d MMM" />);
}

const styles = StyleSheet.create({
  column: { flex: 1, textAlign: 'center' },
});
