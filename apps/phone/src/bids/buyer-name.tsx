import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../hooks';
import { Icon, Inline, Text } from '../ui';

/** A buyer types their own label, so it never stands without its warning. */
export function BuyerName({ label, center }: { label: string; center?: boolean }): ReactElement {
  const t = useT();
  return (
    <Inline style={[styles.line, center && styles.centred]}>
      <Text center={center} style={styles.part}>
        {label}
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
