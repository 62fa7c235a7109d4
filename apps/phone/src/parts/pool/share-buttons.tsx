import type { PoolView } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useAction, usePorts, useTexts } from '../../hooks';
import { ActionButton, Button, FieldError, IconButton } from '../../ui';
import { shareMessages } from './share-messages';

interface ShareProps {
  view: PoolView;
}

export function InviteFarmers({ view }: ShareProps): ReactElement {
  const texts = useTexts();
  const { sharing } = usePorts();
  const { forFarmers } = shareMessages(texts, view);
  return (
    <ActionButton
      icon="share"
      label={texts.t('invite.farmers')}
      onPress={() => sharing.shareText(forFarmers)}
    />
  );
}

export function SendToBuyer({ view }: ShareProps): ReactElement | null {
  const texts = useTexts();
  const { sharing } = usePorts();
  const { forBuyer } = shareMessages(texts, view);
  if (!forBuyer) return null;
  return (
    <ActionButton icon="send" label={texts.t('invite.buyer')} onPress={() => sharing.shareText(forBuyer)} />
  );
}

export function CopyCodeAndLink({ view, iconOnly }: ShareProps & { iconOnly?: true }): ReactElement | null {
  const texts = useTexts();
  const { sharing } = usePorts();
  const [copied, setCopied] = useState(false);
  const copy = useAction((text: string) => sharing.copy(text).then(() => setCopied(true)));
  const { codeAndLink } = shareMessages(texts, view);
  if (!codeAndLink) return null;
  const label = texts.t(copied ? 'invite.copied' : 'invite.copy');
  const button = { icon: copied ? 'check' : 'copy', label, onPress: () => copy.run(codeAndLink) } as const;
  return (
    <>
      {iconOnly ? <IconButton outlined {...button} /> : <Button {...button} />}
      <FieldError error={copy.error} />
    </>
  );
}
