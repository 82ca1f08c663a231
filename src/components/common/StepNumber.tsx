import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { AppText } from './AppText';

export function StepNumber({ value }: { value: number }) {
  return (
    <View style={useStyles().disc}>
      <AppText variant="small" weight="bold" tone="accent" maxFontSizeMultiplier={1.3}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  disc: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    backgroundColor: tones.accent.tint,
  },
}));
