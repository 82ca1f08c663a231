import type { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  measure,
  ReduceMotion,
  withTiming,
  type AnimatedRef,
  type MeasuredDimensions,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../../rules/boardLayout';

const LONG_PRESS_DURATION_MS = 300;
/** A fade involves no movement, so it also runs with reduced motion. */
const FADE_OUT = { duration: 120, reduceMotion: ReduceMotion.Never };

export interface DragPosition {
  taskId: string;
  viewport: MeasuredDimensions;
  /** Relative to `viewport`. */
  pointer: Point;
  /** The value of `pointer.x` when the card was lifted. */
  startX: number;
  /** The pointer relative to the card. */
  cardOffset: Point;
}

interface DragGestureOptions {
  taskId: string;
  viewportRef: AnimatedRef<View>;
  /** Shared by all cards of the board. Null while no card is lifted. */
  position: SharedValue<DragPosition | null>;
  previewOpacity: SharedValue<number>;
  onLift(): void;
  /** Not called if the gesture is cancelled. */
  onRelease(position: DragPosition): void;
  onFinish(): void;
}

/** A pan that starts after a long press. Earlier movement fails it, which lets the lists scroll. */
export function createDragGesture(options: DragGestureOptions) {
  const { taskId, viewportRef, position, previewOpacity, onLift, onRelease, onFinish } = options;

  return Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .maxPointers(1)
    .onStart(({ absoluteX, absoluteY, x, y }) => {
      'worklet';
      const viewport = measure(viewportRef);
      // A second finger must not lift another card.
      if (viewport && position.get() === null) {
        const pointer = { x: absoluteX - viewport.pageX, y: absoluteY - viewport.pageY };
        position.set({ taskId, viewport, pointer, startX: pointer.x, cardOffset: { x, y } });
        previewOpacity.set(1);
        scheduleOnRN(onLift);
      }
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      const current = position.get();
      if (current?.taskId === taskId) {
        const { pageX, pageY } = current.viewport;
        position.set({ ...current, pointer: { x: absoluteX - pageX, y: absoluteY - pageY } });
      }
    })
    .onFinalize((_event, isReleased) => {
      'worklet';
      const current = position.get();
      if (current?.taskId !== taskId) {
        return;
      }
      if (isReleased) {
        scheduleOnRN(onRelease, current);
      }
      previewOpacity.set(
        withTiming(0, FADE_OUT, () => {
          position.set(null);
          scheduleOnRN(onFinish);
        }),
      );
    });
}
