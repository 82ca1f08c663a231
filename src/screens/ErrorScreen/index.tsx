import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/common/EmptyState';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { contentColumn, SCREEN_PADDING } from '../../theme/spacing';

/** Replaces the navigator after a render error, so it cannot use `Screen`. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="leaf-off"
          title="Something went wrong"
          message="Fourleaf hit a problem, and it wasn’t anything you did. What you have saved is still on this phone."
          action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { ...contentColumn, flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
}));
