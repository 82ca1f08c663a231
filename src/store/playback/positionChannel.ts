import type { Services } from '../../services';
import { createObservableValue, type ObservableValue } from '../../services/observableValue';
import type { PositionAnchor } from '../../types/guide';

const INITIAL_ANCHOR: PositionAnchor = { positionSeconds: 0, timestampMs: 0, isAdvancing: false };

const channels = new WeakMap<Services, ObservableValue<PositionAnchor>>();

/** Returns the one channel that carries the playback position from the store of `services`. */
export function getPositionChannel(services: Services): ObservableValue<PositionAnchor> {
  const channel = channels.get(services) ?? createObservableValue(INITIAL_ANCHOR);
  channels.set(services, channel);
  return channel;
}
