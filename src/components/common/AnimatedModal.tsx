import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Pressable } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapBlocker, useDoubleTapFilter } from '../../contexts/DoubleTapContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';

const ENTER_DURATION_MS = 180;
const EXIT_DURATION_MS = 140;

export interface AnimatedModalProps extends PropsWithChildren {
  accessibilityLabel: string;
  position: 'bottom' | 'center';
  isVisible: boolean;
  onShow?(): void;
  /** Called when the closing animation ends. */
  onHide(): void;
  onClose(): void;
}

export function AnimatedModal(props: AnimatedModalProps) {
  const { accessibilityLabel, position, isVisible, onHide, onClose, children } = props;
  const styles = useStyles();
  const { acceptTap } = useDoubleTapFilter();
  const insets = useSafeAreaInsets();
  const slides = !useReducedMotion() && position === 'bottom';

  return (
    <Modal
      aria-label={accessibilityLabel}
      isVisible={isVisible}
      onModalShow={() => props.onShow?.()}
      onModalHide={onHide}
      onBackButtonPress={onClose}
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={event => acceptTap(event) && onClose()}
          style={styles.backdrop}
        />
      }
      backdropOpacity={1}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ENTER_DURATION_MS}
      animationOutTiming={EXIT_DURATION_MS}
      backdropTransitionInTiming={ENTER_DURATION_MS}
      backdropTransitionOutTiming={EXIT_DURATION_MS}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.content, styles[position], { paddingTop: insets.top }]}
      >
        {children}
      </KeyboardAvoidingView>
      <DoubleTapBlocker />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
}));
