import { useCallback, useEffect, useId } from 'react';
import { selectOwnedPlayback } from '../store/playback/selectors';
import { startGuide, stopOwnedGuide } from '../store/playback/thunks';
import { useAppDispatch, useAppSelector } from './store';

/** Lets a component start a guide, which stops when the component unmounts. */
export function useOwnedGuide(techniqueId: string, minutes: number, { isPanicHelp = false } = {}) {
  const dispatch = useAppDispatch();
  const ownerId = useId();
  const playback = useAppSelector(state => selectOwnedPlayback(state, ownerId));

  useEffect(() => () => dispatch(stopOwnedGuide(ownerId)), [dispatch, ownerId]);

  const startPlayback = useCallback(
    () => dispatch(startGuide({ ownerId, techniqueId, minutes, isPanicHelp })),
    [dispatch, ownerId, techniqueId, minutes, isPanicHelp],
  );
  return { playback, startPlayback };
}
