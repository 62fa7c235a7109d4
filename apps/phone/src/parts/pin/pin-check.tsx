import type { Farmer } from '@crop-pool/client';
import { MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useAction, useFarmer, useTexts } from '../../hooks';
import { PinEntry, type PinEntryProps } from './pin-entry';

function everyHalfSecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND_MS / 2);
  return () => clearInterval(timer);
}

/** Rounds up, so that the keypad always works again by the time shown. */
function roundWait(waitMs: number): number {
  const stepMs = waitMs > MINUTE_MS ? MINUTE_MS : SECOND_MS;
  return Math.ceil(waitMs / stepMs) * stepMs;
}

interface PinCheckProps extends Pick<PinEntryProps, 'icon' | 'initialOf' | 'tone' | 'hint' | 'submitLabel'> {
  /** Whose PIN it is, if not the current farmer's. */
  farmer?: Farmer;
  /** Any of the farmer's calls that takes the PIN. */
  check(pin: string): Promise<unknown>;
}

/** Asks for the present PIN, with the tries left and the wait after too many. */
export function PinCheck({ farmer, check, ...entry }: PinCheckProps): ReactElement {
  const { t, format } = useTexts();
  const current = useFarmer();
  const { lockout } = farmer ?? current;
  const attempt = useAction(check);
  const waitMs = useSyncExternalStore(everyHalfSecond, () => roundWait(lockout().waitMs));
  const triesLeft = useSyncExternalStore(everyHalfSecond, () => lockout().triesLeft);
  const mustStayOpen = useSyncExternalStore(everyHalfSecond, () => lockout().mustStayOpen);

  function fault(): string | null {
    if (waitMs > 0)
      return t(mustStayOpen ? 'lock.waitOpen' : 'lock.wait', { duration: format.duration(waitMs) });
    if (attempt.code === 'wrong_pin') return t('lock.wrong', { count: Math.max(triesLeft, 1) });
    return attempt.code === 'locked_out' ? null : attempt.error;
  }

  return (
    <PinEntry
      {...entry}
      prompt={t('lock.enter')}
      error={fault()}
      busy={attempt.busy}
      disabled={waitMs > 0}
      onSubmit={attempt.run}
    />
  );
}
