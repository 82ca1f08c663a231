import { View, type ViewStyle } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { PanicButton } from '../../components/PanicButton';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radii } from '../../theme/spacing';

/** The greeting, level card, heading and quest cards of Today, so that nothing moves on load. */
const BLOCK_STYLES: ViewStyle[] = [
  { width: '55%', height: 47, marginBottom: 4 },
  { height: 218, borderRadius: radii.sheet },
  { width: '40%', height: 22, marginTop: 9, marginBottom: 5 },
  { height: 68 },
  { height: 68 },
  { height: 68 },
];

export function LoadingScreen() {
  const styles = useStyles();
  return (
    <Screen floatingButton={<PanicButton />}>
      <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
        {BLOCK_STYLES.map((blockStyle, index) => (
          <View key={index} style={[styles.block, blockStyle]} />
        ))}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { gap: 8 },
  block: { borderRadius: radii.card, backgroundColor: colors.skeleton, opacity: 0.5 },
}));
