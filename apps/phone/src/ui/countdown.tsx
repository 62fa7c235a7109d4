import { NEAR_DEADLINE_MS } from '@crop-pool/client';
import { SECOND_MS } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useServerNow, useTexts } from '../hooks';
import { Text, type TextProps } from './text';

/** The time left by the server's clock. It ticks by itself, so the screen around it is not drawn again. */
export function Countdown({ untilMs, color, ...text }: TextProps & { untilMs: number }): ReactElement {
  const { format } = useTexts();
  const leftMs = untilMs - useServerNow(SECOND_MS);
  return (
    <Text {...text} color={color ?? (leftMs < NEAR_DEADLINE_MS ? 'caution' : undefined)}>
      {format.timeLeft(leftMs)}
    </Text>
  );
}
