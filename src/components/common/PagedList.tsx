import type { Loadable, Paged } from '@/hooks';
import { CardList, type CardListProps } from './CardList';
import { Empty, Loaded, Loading, type EmptyProps } from './States';

interface Props<Item> extends Pick<
  CardListProps<Item>,
  'renderItem' | 'header' | 'refreshControl'
> {
  from: Loadable<Item[]> & Partial<Paged<Item>>;
  empty: EmptyProps;
}

/** A card list with its loading, empty and error states, which asks for more near its end. */
export function PagedList<Item extends { id: string }>({ from, empty, ...list }: Props<Item>) {
  const end = (items: Item[]) =>
    from.hasMore ? <Loading /> : items.length === 0 && <Empty {...empty} />;
  return (
    <CardList
      {...list}
      items={from.data}
      onEndReached={from.loadMore}
      footer={<Loaded from={from}>{end}</Loaded>}
    />
  );
}
