import { useTheme } from '../../contexts/ThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { MIN_TOUCH_TARGET, radii } from '../../theme/spacing';
import type { IconName } from '../../types/content';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onControl',
  tinted: 'accentText',
  text: 'accentText',
  cancel: 'text',
  destructive: 'onControl',
  gradient: 'onGradient',
} as const;

interface ButtonProps extends Partial<TouchableProps> {
  /** The visible text, and the spoken label unless `accessibilityLabel` is set. */
  label: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
}

export function Button({ label, icon, variant = 'primary', style, ...props }: ButtonProps) {
  const styles = useStyles();
  const { gradients } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.button, styles[variant], props.disabled && styles.disabled, style]}
      {...props}
    >
      {variant === 'gradient' && <GradientFill colors={gradients.signature} />}
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="rowTitle" weight="bold" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.control },
  tinted: { backgroundColor: tones.accent.tint },
  text: { minHeight: MIN_TOUCH_TARGET },
  cancel: { backgroundColor: tones.neutral.tint },
  destructive: { backgroundColor: tones.danger.fill },
  gradient: { borderRadius: 25, paddingHorizontal: 24 },
  disabled: { opacity: 0.5 },
}));
