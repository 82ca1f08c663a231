import { View } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { PanicButton } from '../../components/PanicButton';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { CARD_GAP, radii } from '../../theme/spacing';

/** The heights of Today's greeting, level card and quest cards. */
const BLOCK_HEIGHTS = [44, 218, 68, 68, 68, 68];

export function LoadingScreen() {
  const styles = useStyles();
  return (
    <Screen floatingButton={<PanicButton />}>
      <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
        {BLOCK_HEIGHTS.map((height, index) => (
          <View key={index} style={[styles.block, { height }]} />
        ))}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { gap: CARD_GAP },
  block: { borderRadius: radii.card, backgroundColor: colors.skeleton, opacity: 0.5 },
}));
