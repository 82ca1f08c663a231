import {
  createContext,
  useContext,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';

/** The state is outside React, so that opening a modal re-renders only its subscribers. */
function createModalHost() {
  const listeners = new Set<() => void>();
  let activeModalId: string | null = null;

  function setActiveModalId(modalId: string | null) {
    activeModalId = modalId;
    listeners.forEach(listener => listener());
  }

  return {
    /** Returns the id of the modal that is presented or still animating out. */
    getActiveModalId: () => activeModalId,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Makes `modalId` the active modal, unless another one is active. */
    acquire(modalId: string) {
      if (activeModalId === null) {
        setActiveModalId(modalId);
      }
    },
    release(modalId: string) {
      if (activeModalId === modalId) {
        setActiveModalId(null);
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
