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
  impact: ['items', 'impact'],
  alertItems: (id: string) => ['items', 'alert', id] as const,
  parentsItems: ['items', 'parent'],
  parentItems: (id: string) => ['items', 'parent', id] as const,

  chats: ['chats'],
  conversations: ['chats', 'list'],
  allChats: ['chats', 'list', 'all'],
  openRequests: ['chats', 'list', 'my-requests'],
  needsAnswer: ['chats', 'list', 'needs-answer'],
  conversation: (id: string) => ['chats', 'detail', id] as const,
  itemRequests: (itemId: string) => ['chats', 'requests', itemId] as const,
  handOver: (conversationId: string) => ['chats', 'hand-over', conversationId] as const,

  chatPhoto: (messageId: string, size: string) => ['chat-photo', messageId, size] as const,

  meetups: ['meetups'],
  meetupLists: ['meetups', 'list'],
  meetup: (id: string) => ['meetups', 'detail', id] as const,
  hosting: ['meetups', 'hosting'],

  alerts: ['alerts'],
  wanted: ['wanted'],
  wantedLists: ['wanted', 'list'],
  wantedPost: (id: string) => ['wanted', 'detail', id] as const,

  parents: ['parents'],
  parent: (id: string) => ['parents', 'card', id] as const,
  blocks: ['blocks'],
  unreadCount: ['unread'],
  notices: ['notices'],
} as const;
