import { createContext, use, type ReactElement, type ReactNode } from 'react';

export const PINNED_TEXT_SCALE = 1.4;

export const PinnedContext = createContext(false);

/** Marks content that does not scroll. Large text is capped inside it, to leave room for the page. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return <PinnedContext value>{children}</PinnedContext>;
}

export function useIsPinned(): boolean {
  return use(PinnedContext);
}
