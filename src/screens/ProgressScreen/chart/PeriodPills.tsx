import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { createThemedStyles } from '../../../hooks/createThemedStyles';

const DAY_COUNTS = [7, 30];

interface PeriodPillsProps {
  value: number;
  onChange(dayCount: number): void;
}

export function PeriodPills({ value, onChange }: PeriodPillsProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Chart period" style={styles.group}>
      {DAY_COUNTS.map(dayCount => {
        const label = `${dayCount} days`;
        const isSelected = dayCount === value;
        return (
          <Touchable
            key={dayCount}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => onChange(dayCount)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <AppText
                variant="small"
                weight="bold"
                color={isSelected ? 'onControl' : 'secondaryText'}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  target: { justifyContent: 'center', paddingVertical: 6 },
  pill: {
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.track,
  },
  selected: { borderColor: colors.control, backgroundColor: colors.control },
}));
