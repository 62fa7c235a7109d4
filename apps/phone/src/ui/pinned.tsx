import { createContext, use, type ReactElement, type ReactNode } from 'react';

export const PINNED_TEXT_SCALE = 1.4;

const PinnedContext = createContext(false);

/** Marks what does not scroll away. Its text grows only so far, so that the page keeps its room. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return <PinnedContext value>{children}</PinnedContext>;
}

export function useIsPinned(): boolean {
  return use(PinnedContext);
}
