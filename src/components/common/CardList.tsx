import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { FormScroll } from './FormScroll';
import { layout, Stack } from './Layout';

export interface CardListProps<Item> extends Pick<
  FlatListProps<Item>,
  'onEndReached' | 'refreshControl'
> {
  items: Item[] | undefined;
  renderItem(item: Item): ReactElement;
  /** Search, chips or tabs. They scroll away with the list. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A screen's cards, of which only those near the screen are drawn. Use it in `<Screen fixed>`. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  ...list
}: CardListProps<Item>) {
  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header ? <Stack gap="md">{header}</Stack> : null}
      ListFooterComponent={footer ? <Stack gap="md">{footer}</Stack> : null}
      {...list}
      onEndReachedThreshold={0.5}
      initialNumToRender={6}
      // Android would otherwise take the focus from a field that scrolls near the edge.
      removeClippedSubviews={false}
      renderScrollComponent={props => <FormScroll {...props} />}
      contentContainerStyle={[layout.column, layout.page]}
    />
  );
}
