import type { BidView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useAction, usePorts, useTexts } from '../../hooks';
import { Button, Column, FieldError, Text } from '../../ui';

/** Draws nothing for a buyer who left no number. The number shows too, for a tablet or a phone with no airtime. */
export function CallBuyer({ bid }: { bid: Pick<BidView, 'phone'> | undefined }): ReactElement | null {
  const { t } = useTexts();
  const call = useAction(usePorts().dial);
  const phone = bid?.phone;
  if (!phone) return null;
  return (
    <Column gap="xs">
      <Button variant="outline" icon="phone" label={t('bids.call')} onPress={() => call.run(phone)} />
      <Text
        selectable
        center
        variant="label"
        spoken={[...phone].join(' ')}
        style={{ writingDirection: 'ltr' }}
      >
        {`\u2066${phone}\u2069`}
      </Text>
      <FieldError error={call.error && t('bids.cannotCall')} />
    </Column>
  );
}
