import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { MAX_FIXED_FONT_SCALE } from './constants';

const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE } as const;

export function GuideTitle({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View style={styles.titles}>
      <AppText role="heading" variant="heading" {...TEXT_PROPS}>
        {title}
      </AppText>
      <AppText variant="small" color="secondaryText" {...TEXT_PROPS}>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6, paddingVertical: 10 },
});
