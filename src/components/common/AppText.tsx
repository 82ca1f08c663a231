import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import type { Colors, ToneName } from '../../theme/colors';
import { fonts, textStyles } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: keyof Colors;
  /** Takes precedence over `color`. */
  tone?: ToneName;
  weight?: keyof typeof fonts;
  align?: 'center' | 'right';
}

export const AppText = memo(function AppTextView(props: AppTextProps) {
  const { variant = 'body', color = 'text', tone, weight, align, style, ...textProps } = props;
  const { colors, tones } = useTheme();
  return (
    <Text
      style={[
        styles[variant],
        { color: tone ? tones[tone].text : colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create(textStyles);
