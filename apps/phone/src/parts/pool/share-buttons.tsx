import type { PoolView } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useAction, usePorts, useTexts } from '../../hooks';
import { Button, FieldError, IconButton, type ButtonProps, type IconName } from '../../ui';
import { shareMessages } from './share-messages';

interface ShareProps extends Pick<ButtonProps, 'variant'> {
  view: PoolView;
}

function ShareButton({
  share,
  variant = 'outline',
  iconOnly,
  ...button
}: Pick<ButtonProps, 'label' | 'variant'> & {
  icon: IconName;
  iconOnly?: boolean;
  share(): Promise<void>;
}): ReactElement {
  const { run, error } = useAction(share);
  return (
    <>
      {iconOnly ? (
        <IconButton outlined {...button} onPress={run} />
      ) : (
        <Button {...button} variant={variant} onPress={run} />
      )}
      <FieldError error={error} />
    </>
  );
}

export function InviteFarmers({ view, variant }: ShareProps): ReactElement {
  const { t } = useTexts();
  const { sharing } = usePorts();
  const { forFarmers } = shareMessages(useTexts(), view);
  return (
    <ShareButton
      icon="share"
      label={t('invite.farmers')}
      variant={variant}
      share={() => sharing.shareText(forFarmers)}
    />
  );
}

export function SendToBuyer({ view, variant }: ShareProps): ReactElement | null {
  const { t } = useTexts();
  const { sharing } = usePorts();
  const { forBuyer } = shareMessages(useTexts(), view);
  if (!forBuyer) return null;
  return (
    <ShareButton
      icon="send"
      label={t('invite.buyer')}
      variant={variant}
      share={() => sharing.shareText(forBuyer)}
    />
  );
}

export function CopyCodeAndLink({
  view,
  iconOnly,
}: {
  view: PoolView;
  iconOnly?: boolean;
}): ReactElement | null {
  const { t } = useTexts();
  const { sharing } = usePorts();
  const [copied, setCopied] = useState(false);
  const { codeAndLink } = shareMessages(useTexts(), view);
  if (!codeAndLink) return null;
  return (
    <ShareButton
      icon={copied ? 'check' : 'copy'}
      label={t(copied ? 'invite.copied' : 'invite.copy')}
      iconOnly={iconOnly}
      share={() => sharing.copy(codeAndLink).then(() => setCopied(true))}
    />
  );
}
