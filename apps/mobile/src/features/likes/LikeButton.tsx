import type { ItemCard } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '@/ui';
import { useLike } from './use-like';

interface Props {
  item: ItemCard;
  variant: 'corner' | 'outlined';
  style?: StyleProp<ViewStyle>;
}

export function LikeButton({ item: { id, title, liked }, ...look }: Props): ReactElement {
  const setLiked = useLike(id);
  return (
    <IconButton
      icon={liked ? 'heart' : 'heart-outline'}
      colour={liked ? 'accent' : 'text'}
      label={`${liked ? 'Unlike' : 'Like'} ${title}`}
      onPress={() => setLiked(!liked)}
      {...look}
    />
  );
}
