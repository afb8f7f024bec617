import type { SearchFilters } from '@hand-me-down/contract';

/** Each key extends the one above it, so invalidating `items` or `chats` covers all of its kind. */
export const queryKeys = {
  items: ['items'],
  searches: ['items', 'search'],
  search: (filters: SearchFilters) => ['items', 'search', filters] as const,
  itemDetails: ['items', 'detail'],
  item: (id: string) => ['items', 'detail', id] as const,
  myItems: ['items', 'mine'],
  likedItems: ['items', 'liked'],
  parentItems: (id: string) => ['items', 'parent', id] as const,

  chats: ['chats'],
  conversations: ['chats', 'list'],
  openRequests: ['chats', 'list', 'my-requests'],
  unreadCount: ['chats', 'unread'],
  conversation: (id: string) => ['chats', 'detail', id] as const,
  itemRequests: (itemId: string) => ['chats', 'requests', itemId] as const,

  parents: ['parents'],
  parent: (id: string) => ['parents', 'card', id] as const,
  blocks: ['blocks'],
  notices: ['notices'],
} as const;
