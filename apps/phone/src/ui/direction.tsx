import { createContext, use, type ComponentPropsWithRef, type ReactElement } from 'react';
import { View } from 'react-native';

export const DirectionContext = createContext<'ltr' | 'rtl'>('ltr');

export function useDirection(): 'ltr' | 'rtl' {
  return use(DirectionContext);
}

/**
 * Lays its children out in the language's direction, or in `dir` for what never mirrors (keypads, codes).
 * It is set on a view and not with `I18nManager`, which would need a restart.
 */
export function Directed({
  dir,
  style,
  ...props
}: ComponentPropsWithRef<typeof View> & { dir?: 'ltr' | 'rtl' }): ReactElement {
  const inherited = useDirection();
  const direction = dir ?? inherited;
  return (
    <DirectionContext value={direction}>
      <View {...props} {...{ dir: direction }} style={[style, { direction }]} />
    </DirectionContext>
  );
}
