import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import type { ToneName } from '../../theme/colors';
import type { IconName } from '../../types/content';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: ToneName;
  size?: number;
  shape?: 'rounded' | 'circle';
}

export const IconTile = memo(function IconTileView({
  icon,
  tone = 'accent',
  size = 46,
  shape = 'rounded',
}: IconTileProps) {
  const backgroundColor = useTheme().tones[tone].tint;
  const borderRadius = size * (shape === 'circle' ? 0.5 : 0.3);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
