import {
  createContext,
  useContext,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { createObservableValue } from '../services/observableValue';

/** The state is outside React, so that opening a modal re-renders only its subscribers. */
function createModalHost() {
  const activeModalId = createObservableValue<string | null>(null);
  return {
    /** Returns the id of the modal that is presented or still animating out. */
    getActiveModalId: activeModalId.get,
    subscribe: activeModalId.subscribe,
    /** Makes `modalId` the active modal, unless another one is active. */
    acquire(modalId: string) {
      if (activeModalId.get() === null) {
        activeModalId.set(modalId);
      }
    },
    release(modalId: string) {
      if (activeModalId.get() === modalId) {
        activeModalId.set(null);
      }
    },
  };
}

type ModalHost = ReturnType<typeof createModalHost>;

const ModalHostContext = createContext<ModalHost | null>(null);

/** iOS cannot present two modals at once, so a modal opens only after the previous one is hidden. */
export function ModalHostProvider({ children }: PropsWithChildren) {
  const [host] = useState(createModalHost);
  return <ModalHostContext value={host}>{children}</ModalHostContext>;
}

export function useModalHost(): ModalHost {
  const host = useContext(ModalHostContext);
  if (!host) {
    throw new Error('useModalHost: no ModalHostProvider is mounted above this component');
  }
  return host;
}

export function useActiveModalId(): string | null {
  const { subscribe, getActiveModalId } = useModalHost();
  return useSyncExternalStore(subscribe, getActiveModalId);
}
