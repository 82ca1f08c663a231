import { createContext, useContext, useMemo, useState, type PropsWithChildren } from 'react';

interface ModalHost {
  /** Id of the modal that is presented or still animating out. */
  activeModalId: string | null;
  /** Makes `modalId` the active modal, unless another one is active. */
  acquire(modalId: string): void;
  release(modalId: string): void;
}

const ModalHostContext = createContext<ModalHost | null>(null);

/** iOS cannot present two modals at once, so a modal opens only after the previous one is hidden. */
export function ModalHostProvider({ children }: PropsWithChildren) {
  const [activeModalId, setActiveModalId] = useState<string | null>(null);
  const [methods] = useState(() => ({
    acquire: (modalId: string) => setActiveModalId(activeId => activeId ?? modalId),
    release: (modalId: string) =>
      setActiveModalId(activeId => (activeId === modalId ? null : activeId)),
  }));
  const host = useMemo(() => ({ activeModalId, ...methods }), [activeModalId, methods]);

  return <ModalHostContext value={host}>{children}</ModalHostContext>;
}

export function useModalHost(): ModalHost {
  const host = useContext(ModalHostContext);
  if (!host) {
    throw new Error('useModalHost: no ModalHostProvider is mounted above this component');
  }
  return host;
}
