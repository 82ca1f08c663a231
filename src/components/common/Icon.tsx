import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useTheme } from '../../contexts/ThemeContext';
import type { Colors, ToneName } from '../../theme/colors';
import type { IconName } from '../../types/content';

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
  /** Takes precedence over `color`. */
  tone?: ToneName;
}

/** Decorative: the enclosing control or text carries the accessible name. */
export const Icon = memo(function IconView({
  name,
  size = 22,
  color = 'secondaryText',
  tone,
}: IconProps) {
  const { colors, tones } = useTheme();
  const iconColor = tone ? tones[tone].text : colors[color];
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={iconColor} />;
});
