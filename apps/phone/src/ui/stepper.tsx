import type { ReactElement } from 'react';
import { IconButton, type IconButtonProps } from './button';
import { Inline } from './layout';
import { Text, type TextProps } from './text';

type Step = Pick<IconButtonProps, 'label' | 'disabled' | 'onPress'>;

/** A text between a minus and a plus. */
export function Stepper({ minus, plus, ...text }: TextProps & { minus: Step; plus: Step }): ReactElement {
  return (
    <Inline>
      <IconButton outlined repeatable icon="minus" {...minus} />
      <Text {...text} center style={{ flex: 1 }} />
      <IconButton outlined repeatable icon="plus" {...plus} />
    </Inline>
  );
}
