import type { FlashListProps } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode } from 'react';

/** A `List` that draws all its rows at once. */
export function PlainList<Item>({ data, renderItem, ...props }: FlashListProps<Item>): ReactElement {
  return (
    <>
      {props.ListHeaderComponent as ReactNode}
      {data?.map((item, index) => (
        <Fragment key={index}>{renderItem?.({ item, index, target: 'Cell' })}</Fragment>
      ))}
      {props.ListFooterComponent as ReactNode}
    </>
  );
}
