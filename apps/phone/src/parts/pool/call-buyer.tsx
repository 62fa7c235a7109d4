import type { BidView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { usePorts, useTexts } from '../../hooks';
import { ActionButton, Column, Text } from '../../ui';

/** Draws nothing for a buyer who left no number. The number shows too, for a tablet or a phone with no airtime. */
export function CallBuyer({ bid }: { bid: Pick<BidView, 'phone'> | undefined }): ReactElement | null {
  const { t } = useTexts();
  const { dial } = usePorts();
  const phone = bid?.phone;
  if (!phone) return null;
  return (
    <Column gap="xs">
      <ActionButton
        icon="phone"
        label={t('bids.call')}
        errorText={t('bids.cannotCall')}
        onPress={() => dial(phone)}
      />
      <Text
        selectable
        center
        variant="label"
        spoken={[...phone].join(' ')}
        style={{ writingDirection: 'ltr' }}
      >
        {`\u2066${phone}\u2069`}
      </Text>
    </Column>
  );
}
