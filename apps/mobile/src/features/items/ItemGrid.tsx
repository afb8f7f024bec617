import type { ItemCard } from '@hand-me-down/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { PagedList, size, space, useLargeText } from '@/ui';
import { ItemTile, ItemTileSkeleton } from './ItemTile';

type Props = Pick<ComponentProps<typeof PagedList<ItemCard>>, 'list' | 'empty' | 'header' | 'ref'>;

const TILE_WIDTH = 200;
const CAPTION_HEIGHT = 64;

const renderTile = (item: ItemCard): ReactElement => <ItemTile item={item} />;

export function ItemGrid(props: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, size.wideColumn) - 2 * space.lg;
  const columns = useLargeText() ? 1 : Math.max(2, Math.floor(room / (TILE_WIDTH * fontScale)));
  return (
    <PagedList
      {...props}
      renderRow={renderTile}
      skeleton={<ItemTileSkeleton />}
      columns={columns}
      gap={space.md}
      estimatedRowHeight={room / columns + CAPTION_HEIGHT}
    />
  );
}
