import type { PoolView } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useAction, useFormat, usePorts, useT } from '../../hooks';
import { Button, FieldError, type ButtonProps } from '../../ui';

interface ShareProps extends Pick<ButtonProps, 'variant'> {
  view: PoolView;
}

function ShareButton({
  share,
  variant = 'outline',
  ...button
}: Omit<ButtonProps, 'onPress'> & { share(): Promise<void> }): ReactElement {
  const { run, error } = useAction(share);
  return (
    <>
      <Button {...button} variant={variant} onPress={run} />
      <FieldError error={error} />
    </>
  );
}

export function InviteFarmers({
  view: { crop, code, joinUrl, deadlinesMs },
  variant,
}: ShareProps): ReactElement {
  const t = useT();
  const { sharing } = usePorts();
  const when = useFormat().dateTime(deadlinesMs.seal);
  const message = t('invite.farmerMessage', { crop, code, link: joinUrl, when });
  return (
    <ShareButton
      icon="share"
      label={t('invite.farmers')}
      variant={variant}
      share={() => sharing.shareText(message)}
    />
  );
}

/** Leaves the code out, since anyone who has it can join. */
export function SendToBuyer({
  view: { crop, buyerUrl, deadlinesMs },
  variant,
}: ShareProps): ReactElement | null {
  const t = useT();
  const { sharing } = usePorts();
  const when = useFormat().dateTime(deadlinesMs.bidding);
  if (!buyerUrl) return null;
  const message = t('invite.buyerMessage', { crop, link: buyerUrl, when });
  return (
    <ShareButton
      icon="send"
      label={t('invite.buyer')}
      variant={variant}
      share={() => sharing.shareText(message)}
    />
  );
}

export function CopyCodeAndLink({
  view: { crop, code, buyerUrl },
  variant,
}: ShareProps): ReactElement | null {
  const t = useT();
  const { sharing } = usePorts();
  const [copied, setCopied] = useState(false);
  if (!buyerUrl) return null;
  const message = t('invite.copyMessage', { crop, code, link: buyerUrl });
  return (
    <ShareButton
      icon={copied ? 'check' : 'copy'}
      label={t(copied ? 'invite.copied' : 'invite.copy')}
      variant={variant}
      share={() => sharing.copy(message).then(() => setCopied(true))}
    />
  );
}
