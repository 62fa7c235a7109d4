/**
 * What is read aloud is what is drawn. Each `Screen` and `Dialog` keeps a set of the texts inside it, which
 * `Text` and `Field` join for as long as they are shown.
 */
import {
  createContext,
  use,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useState,
} from 'react';
import type { HostInstance } from 'react-native';

interface SpokenText {
  node: HostInstance;
  text: string;
  listIndex: number | null;
}

const SpokenContext = createContext<Set<SpokenText> | null>(null);

/** A `List` reuses its rows' views as it scrolls, so their order in the tree is not their order on screen. */
export const ListIndexContext = createContext<number | null>(null);

/** Its children are read aloud together, and apart from whatever is around it. */
export function SpokenGroup({ children }: { children: ReactNode }): ReactElement {
  const [texts] = useState(() => new Set<SpokenText>());
  return <SpokenContext value={texts}>{children}</SpokenContext>;
}

/** Nothing inside it is read aloud: for secrets, and for text that serves as a picture. */
export function Unspoken({ children }: { children: ReactNode }): ReactElement {
  return <SpokenContext value={null}>{children}</SpokenContext>;
}

/** Has the text read aloud at the place of the view that is given the returned ref. */
export function useSpoken<Host extends HostInstance>(
  text: string | null | undefined,
): RefObject<Host | null> {
  const ref = useRef<Host>(null);
  const texts = use(SpokenContext);
  const listIndex = use(ListIndexContext);
  useEffect(() => {
    if (!texts || !text || !ref.current) return undefined;
    const spoken = { node: ref.current, text, listIndex };
    texts.add(spoken);
    return () => void texts.delete(spoken);
  }, [texts, text, listIndex]);
  return ref;
}

/** Returns a function that gives all that the nearest `SpokenGroup` shows at that moment. */
export function useGroupText(): () => string {
  const texts = use(SpokenContext);
  return () =>
    [...(texts ?? [])]
      .sort(inReadingOrder)
      .map(({ text }) => withPause(text.trim()))
      .join(' ');
}

const DOCUMENT_POSITION_FOLLOWING = 4;

function inReadingOrder(a: SpokenText, b: SpokenText): number {
  const rowsApart = a.listIndex === null || b.listIndex === null ? 0 : a.listIndex - b.listIndex;
  return rowsApart || (a.node.compareDocumentPosition(b.node) & DOCUMENT_POSITION_FOLLOWING ? -1 : 1);
}

/** Without a full stop, a voice runs one text into the next, and two figures into one number. */
function withPause(text: string): string {
  return /[.:!?…؟।]$/.test(text) ? text : `${text}.`;
}
