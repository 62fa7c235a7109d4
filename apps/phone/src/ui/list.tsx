import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListIndexContext } from './spoken';
import { space } from './theme';

// Keeping the scroll position would hide a row that arrives at the top.
const SHOW_NEW_ROWS = { disabled: true };

/** A FlashList with the page's margins, for a `Screen` that does not scroll itself. */
export function List<Item>({ renderItem, ...props }: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      contentContainerStyle={styles.list}
      renderItem={(row) => <ListIndexContext value={row.index}>{renderItem?.(row)}</ListIndexContext>}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: space.lg, paddingBottom: space.xl } });
