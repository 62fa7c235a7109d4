import { mayMixDirections } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../hooks';
import { Icon, Inline, Text } from '../../ui';

const PHONE_NUMBER = /[+(]*\p{Nd}[\p{Nd} ().-]{5,}\p{Nd}/gu;

/** The label to draw. Among right-to-left words, the groups of a phone number in it would come last first. */
export function useBuyerLabel(label: string): string {
  const { language } = useTexts();
  if (!mayMixDirections(label, language)) return label;
  // An isolate alone is not enough: a space between two Arabic digits still runs right to left.
  return label.replace(PHONE_NUMBER, '\u2066\u202d$&\u202c\u2069');
}

/** A buyer types their own label, so it is always shown with a warning that nobody has checked it. */
export function BuyerName({ label, center }: { label: string; center?: boolean }): ReactElement {
  const { t } = useTexts();
  return (
    <Inline style={[styles.line, center && styles.centred]}>
      <Text center={center} style={styles.part}>
        {useBuyerLabel(label)}
      </Text>
      <Inline gap="xs" style={styles.part}>
        <Icon name="info" size={16} color="caution" />
        <Text variant="note" color="caution" style={styles.part}>
          {t('bids.unverified')}
        </Text>
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  centred: { justifyContent: 'center' },
  part: { flexShrink: 1, maxWidth: '100%' },
});
