import { useEffect, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppDispatch } from '../../hooks/store';
import { triggerHaptic } from '../../store/feedback/thunks';
import { radii } from '../../theme/spacing';
import type { IconName } from '../../types/content';
import { AppText } from './AppText';
import { Button } from './Button';
import { HostedModal } from './HostedModal';
import { IconTile } from './IconTile';
import { useIsTextLarge } from './useIsTextLarge';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  icon?: IconName;
  isVisible: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before a destructive action. `children` follow the message. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, isVisible, onConfirm, onClose, children } = props;
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (isVisible) {
      dispatch(triggerHaptic('warning'));
    }
  }, [isVisible, dispatch]);

  return (
    <HostedModal
      accessibilityLabel={title}
      position="center"
      isVisible={isVisible}
      onClose={onClose}
    >
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={[styles.content, isTextLarge && styles.compactContent]}
      >
        {!isTextLarge && (
          <View style={styles.icon}>
            <IconTile
              icon={props.icon ?? 'trash-can-outline'}
              tone="danger"
              size={56}
              shape="circle"
            />
          </View>
        )}
        <AppText role="heading" variant="title" weight="bold" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
        {children}
        <View style={styles.actions}>
          <Button testID="confirm" variant="destructive" label={confirmLabel} onPress={onConfirm} />
          <Button variant="cancel" label="Cancel" onPress={onClose} />
        </View>
      </ScrollView>
    </HostedModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 380,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  content: { gap: 8, padding: 24 },
  compactContent: { padding: 16 },
  icon: { alignItems: 'center', marginBottom: 4 },
  actions: { gap: 10, marginTop: 12 },
}));
