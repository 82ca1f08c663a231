import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinearGradientProps } from 'react-native-linear-gradient';
import type { GradientProps } from '../nativeViews';

export function createGradient(LinearGradient: ComponentType<LinearGradientProps>) {
  return function Gradient({ colors, start, end }: GradientProps) {
    // LinearGradient runs through the legacy interop layer, so a plain View handles hit testing.
    return (
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <LinearGradient colors={colors} start={start} end={end} style={StyleSheet.absoluteFill} />
      </View>
    );
  };
}
