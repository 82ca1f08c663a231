import { createThemedStyles } from '../../hooks/createThemedStyles';
import { MIN_TOUCH_TARGET } from '../../theme/spacing';
import type { IconName } from '../../types/content';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = { plain: 'text', raised: 'secondaryText', filled: 'onControl' } as const;

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  variant?: keyof typeof ICON_COLORS;
  /** Diameter of the button. */
  size?: number;
}

export function IconButton(props: IconButtonProps) {
  const { icon, variant = 'plain', size = MIN_TOUCH_TARGET, style, ...touchableProps } = props;
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Touchable style={[styles.button, styles[variant], shape, style]} {...touchableProps}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  plain: {},
  raised: { backgroundColor: colors.card, boxShadow: shadows.card },
  filled: { backgroundColor: colors.control, boxShadow: shadows.floating },
}));
