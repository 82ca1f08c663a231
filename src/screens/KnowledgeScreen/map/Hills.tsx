import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../contexts/ThemeContext';
import { mapColors } from '../../../theme/mapColors';

const RIDGE_PATHS = {
  farHill: 'M0 50C80 0 150 40 230 24S340 -4 390 14V56H0Z',
  nearHill: 'M0 30C70 0 140 52 230 42S340 20 390 36V56H0Z',
};

const HILLS = [
  { top: '16%', name: 'farHill' },
  { top: '33%', name: 'nearHill' },
  { top: '55%', name: 'farHill' },
  { top: '74%', name: 'nearHill' },
] as const;

/** The map's background. Only the ridges are SVG, because Android rasterises each SVG whole. */
export const Hills = memo(() => {
  const colors = mapColors[useTheme().colorScheme];
  return HILLS.map(({ top, name }) => (
    <View key={top} aria-hidden style={[StyleSheet.absoluteFill, { top }]}>
      <Svg width="100%" height={56} viewBox="0 0 390 56" preserveAspectRatio="none">
        <Path d={RIDGE_PATHS[name]} fill={colors[name]} />
      </Svg>
      <View style={[styles.slope, { backgroundColor: colors[name] }]} />
    </View>
  ));
});

const styles = StyleSheet.create({
  // The overlap hides the seam that pixel rounding leaves below the ridge.
  slope: { flex: 1, marginTop: -1 },
});
