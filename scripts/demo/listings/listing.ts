import type { Body, CategoryId } from '@hand-me-down/contract';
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
  /** The shoe size is read from the title, and so is the age if it is left out. */
  details?: Pick<Body<'publishItem'>, 'age' | 'condition' | 'can_drop_off'>;
  historyConfirmed?: true;
}
