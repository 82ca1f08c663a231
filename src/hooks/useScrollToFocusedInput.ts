import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';
import { useModalHost } from '../contexts/ModalHostContext';

/** Space kept above the input, so that its label and prompt stay visible. */
const LABEL_HEIGHT = 72;

/** When the keyboard opens, scrolls the focused input inside `contentRef` to the top. */
export function useScrollToFocusedInput(
  scrollViewRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): void {
  const { getActiveModalId } = useModalHost();

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const content = contentRef.current;
      // A modal's input can be a descendant of `content`, but is measured relative to the modal.
      if (input && content && getActiveModalId() === null) {
        // The callback does not run for an input outside `content`.
        input.measureLayout(content, (_left, top) => {
          scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_HEIGHT) });
        });
      }
    });
    return () => subscription.remove();
  }, [scrollViewRef, contentRef, getActiveModalId]);
}
