import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';

/** Text set for long reading. */
export function BodyText({ style, ...textProps }: ComponentProps<typeof AppText>) {
  return (
    <AppText variant="largeBody" weight="regular" style={[styles.text, style]} {...textProps} />
  );
}

const styles = StyleSheet.create({
  text: { lineHeight: 28 },
});
