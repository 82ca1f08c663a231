import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { ToneName } from '../../theme/colors';
import type { IconName } from '../../types/content';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Partial<TouchableProps> {
  label: string;
  isSelected: boolean;
  role: 'radio' | 'checkbox';
  icon?: IconName;
  tone?: ToneName;
}

export function Chip({ label, isSelected, icon, tone = 'accent', ...props }: ChipProps) {
  const styles = useStyles();
  const { fill, tint } = useTheme().tones[tone];
  const contentColor = isSelected ? { tone } : ({ color: 'secondaryText' } as const);
  return (
    <Touchable
      accessibilityLabel={label}
      aria-checked={isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && { backgroundColor: tint, borderColor: fill }]}>
        {icon && <Icon name={icon} size={16} {...contentColor} />}
        <AppText
          variant="small"
          weight={isSelected ? 'bold' : 'semiBold'}
          style={styles.label}
          {...contentColor}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: 3 },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
