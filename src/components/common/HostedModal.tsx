import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';
import { useActiveModalId, useModalHost } from '../../contexts/ModalHostContext';
import { AnimatedModal, type AnimatedModalProps } from './AnimatedModal';

/** Presents `children` once no other modal is on screen. */
export function HostedModal(props: Omit<AnimatedModalProps, 'onHide'>) {
  // A modal would otherwise cover a screen that opens above its own, such as Panic help.
  const isVisible = useIsFocused() && props.isVisible;
  const modalId = useId();
  const { acquire, release } = useModalHost();
  const activeModalId = useActiveModalId();

  useEffect(() => {
    if (isVisible && activeModalId === null) {
      acquire(modalId);
    }
  }, [isVisible, activeModalId, acquire, modalId]);
  useEffect(() => () => release(modalId), [release, modalId]);

  if (activeModalId !== modalId) {
    return null;
  }
  return <AnimatedModal {...props} isVisible={isVisible} onHide={() => release(modalId)} />;
}
