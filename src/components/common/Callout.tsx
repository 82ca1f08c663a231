import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import type { ToneName } from '../../theme/colors';
import { radii } from '../../theme/spacing';
import type { IconName } from '../../types/content';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsTextLarge } from './useIsTextLarge';

interface CalloutProps extends PropsWithChildren {
  icon: IconName;
  title?: string;
  text: string;
  tone?: ToneName;
}

/** A tinted note within the content. `children` follow the text. */
export function Callout({ icon, title, text, tone = 'accent', children }: CalloutProps) {
  const backgroundColor = useTheme().tones[tone].tint;
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.callout, { backgroundColor }]}>
      {!isTextLarge && <Icon name={icon} size={20} tone={tone} />}
      <View style={styles.body}>
        {title !== undefined && (
          <AppText variant="label" weight="bold" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="label" weight="medium">
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: radii.card },
  body: { flex: 1, gap: 2 },
});
