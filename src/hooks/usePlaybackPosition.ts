import { useCallback, useEffect, useSyncExternalStore } from 'react';
import {
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { useServices } from '../contexts/ServicesContext';
import { getFramePosition } from '../rules/playbackPosition';
import { getPositionChannel } from '../store/playback/positionChannel';

/** The playback position in whole seconds, so the caller renders once a second. */
export function usePositionSeconds(): number {
  const { subscribe, get: getAnchor } = getPositionChannel(useServices());
  return useSyncExternalStore(subscribe, () => Math.floor(getAnchor().positionSeconds));
}

/** The playback position on the UI thread: per frame, or per second with reduced motion. */
export function useAnimatedPosition(isPlaying: boolean): SharedValue<number> {
  const { subscribe, get: getAnchor } = getPositionChannel(useServices());
  const isMotionReduced = useReducedMotion();
  const isAnimated = isPlaying && !isMotionReduced;
  const anchor = useSharedValue(getAnchor());
  const position = useSharedValue(getAnchor().positionSeconds);

  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const frameMs = timeSincePreviousFrame ?? 0;
      position.set(getFramePosition(anchor.get(), Date.now(), position.get(), frameMs));
    },
    [anchor, position],
  );
  const frameCallback = useFrameCallback(advanceFrame, false);
  useEffect(() => frameCallback.setActive(isAnimated), [frameCallback, isAnimated]);

  useEffect(() => {
    function applyAnchor() {
      const { positionSeconds } = getAnchor();
      anchor.set(getAnchor());
      if (!isAnimated) {
        position.set(isMotionReduced ? Math.floor(positionSeconds) : positionSeconds);
      }
    }
    applyAnchor();
    return subscribe(applyAnchor);
  }, [subscribe, getAnchor, anchor, position, isAnimated, isMotionReduced]);

  return position;
}
