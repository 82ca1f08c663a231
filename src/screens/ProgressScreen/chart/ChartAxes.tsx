import { format } from 'date-fns/format';
import { StyleSheet, type TextProps } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { useIsTextLarge } from '../../../components/common/useIsTextLarge';
import { parseLocalDate } from '../../../rules/dates';
import type { XpBar } from '../../../rules/xpChart';
import type { LocalDate } from '../../../types/fields';

export const chartTextProps = { variant: 'caption', color: 'secondaryText' } as const;

/** The width of the longest weekday label, "Today", at a font scale of 1. */
export const WEEKDAY_LABEL_WIDTH = 36;

interface AxisProps {
  bars: XpBar[];
  today: LocalDate;
}

interface AxisLabelProps extends Pick<TextProps, 'style'> {
  date: LocalDate;
  today: LocalDate;
  pattern: string;
}

export function AxisLabel({ date, today, pattern, style }: AxisLabelProps) {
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

/** Labels the first and last bars with their dates, and the middle one unless text is large. */
export function DateAxis({ bars, today }: AxisProps) {
  const middleIndices = useIsTextLarge() ? [] : [Math.floor(bars.length / 2)];
  const labelledIndices = [0, ...middleIndices, bars.length - 1];
  return bars
    .filter((_, index) => labelledIndices.includes(index))
    .map(({ date }) => <AxisLabel key={date} date={date} today={today} pattern="d MMM" />);
}

const styles = StyleSheet.create({
  column: { flex: 1, textAlign: 'center' },
});
