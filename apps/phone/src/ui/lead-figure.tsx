import type { ReactElement } from 'react';
import { Text } from './text';

/** A screen's one large figure. */
export function LeadFigure({ figure }: { figure: string }): ReactElement {
  return (
    <Text variant="lead" center>
      {figure}
    </Text>
  );
}
