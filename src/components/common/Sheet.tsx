import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { contentColumn, radii, SCREEN_PADDING } from '../../theme/spacing';
import { AppText } from './AppText';
import { Button } from './Button';
import { HostedModal } from './HostedModal';

interface SheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  isVisible: boolean;
  /** Called when the opening animation ends. */
  onShow?(): void;
  onClose(): void;
  closeLabel?: string;
  /** A button beside the close button. */
  primaryAction?: ReactNode;
}

export function Sheet(props: SheetProps) {
  const { title, message, isVisible, onClose, closeLabel = 'Cancel', primaryAction } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <HostedModal
      accessibilityLabel={title}
      position="bottom"
      isVisible={isVisible}
      onShow={props.onShow}
      onClose={onClose}
    >
      <View style={[styles.sheet, { paddingBottom: insets.bottom + SCREEN_PADDING }]}>
        <View style={styles.handle} />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title" weight="bold" align="center">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="secondaryText" align="center" style={styles.message}>
              {message}
            </AppText>
          )}
          {props.children}
        </ScrollView>
        <View style={styles.actions}>
          <View style={styles.action}>
            <Button variant="cancel" label={closeLabel} onPress={onClose} />
          </View>
          {primaryAction && <View style={styles.action}>{primaryAction}</View>}
        </View>
      </View>
    </HostedModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    ...contentColumn,
    maxHeight: '90%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.track,
  },
  content: { gap: 8, padding: SCREEN_PADDING, paddingBottom: 4 },
  message: { marginBottom: 6 },
  actions: { flexDirection: 'row', gap: 10, paddingTop: 12, paddingHorizontal: SCREEN_PADDING },
  action: { flex: 1 },
}));
