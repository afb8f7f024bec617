import type { CategoryId } from '@hand-me-down/contract';
import type { ParentName } from '../parents';

export interface Listing {
  owner: ParentName;
  /** Unique, because likes and chats name a listing by it. */
  title: string;
  category: CategoryId;
  hoursAgo: number;
  /** One illustration for each photo. A `:flipped` ending shows its other side. */
  pictures: string[];
  description: string;
  historyConfirmed?: true;
}
