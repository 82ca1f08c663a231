import type { Services } from '../../services';
import type { PositionAnchor } from '../../types/guide';

interface PositionChannel {
  getAnchor(): PositionAnchor;
  publish(anchor: PositionAnchor): void;
  /** Returns a function that removes `listener`. */
  subscribe(listener: () => void): () => void;
}

const channels = new WeakMap<Services, PositionChannel>();

function createPositionChannel(): PositionChannel {
  const listeners = new Set<() => void>();
  let latestAnchor: PositionAnchor = { positionSeconds: 0, timestampMs: 0, isAdvancing: false };
  return {
    getAnchor: () => latestAnchor,
    publish(anchor) {
      latestAnchor = anchor;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns the one channel that carries the playback position from the store of `services`. */
export function getPositionChannel(services: Services): PositionChannel {
  const channel = channels.get(services) ?? createPositionChannel();
  channels.set(services, channel);
  return channel;
}
