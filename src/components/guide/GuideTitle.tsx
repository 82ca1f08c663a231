import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../common/AppText';

const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE } as const;

export function GuideTitle({ title, subtitle }: { title: string; subtitle: string | null }) {
  return (
    <View style={styles.titles}>
      <AppText role="heading" variant="heading" {...TEXT_PROPS}>
        {title}
      </AppText>
      {subtitle !== null && (
        <AppText variant="small" color="secondaryText" {...TEXT_PROPS}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6, paddingVertical: 10 },
});
