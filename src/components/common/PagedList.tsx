import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { Loadable, Paged } from '@/hooks';
import { layout, Stack } from './Layout';
import { Empty, Loaded, Loading, type EmptyProps } from './States';

interface Props<Item> {
  from: Loadable<Item[]> & Partial<Paged<Item>>;
  renderItem(item: Item): ReactElement;
  empty: EmptyProps;
  /** Search, chips or tabs. They scroll away with the list. */
  header?: ReactNode;
}

/** A screen's list of cards, with its loading, empty and error states. Use it in `<Screen fixed>`. */
export function PagedList<Item extends { id: string }>({
  from,
  renderItem,
  empty,
  header,
}: Props<Item>) {
  return (
    <FlatList
      data={from.data}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header ? <Stack gap="md">{header}</Stack> : null}
      ListEmptyComponent={
        <Stack>
          <Loaded from={from}>{() => <Empty {...empty} />}</Loaded>
        </Stack>
      }
      ListFooterComponent={from.hasMore ? <Loading /> : null}
      onEndReached={from.loadMore}
      onEndReachedThreshold={0.5}
      initialNumToRender={6}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.page]}
    />
  );
}
