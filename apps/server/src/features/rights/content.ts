import { alertContent } from '../alerts';
import { accountContent } from '../auth';
import { blockContent } from '../blocks';
import { conversationContent } from '../conversations';
import { itemContent } from '../items';
import { likeContent } from '../likes';
import { meetupContent } from '../meetups';
import { noticeContent } from '../notices';
import { thanksContent } from '../parents';
import { photoContent } from '../photos';
import { pickupContent } from '../pickups';
import { profileContent } from '../profile';
import { requestContent } from '../requests';
import { supportContent } from '../support';
import type { UserContent } from '../user-content';
import { wantedContent } from '../wanted';

/** Everything that is kept about a parent. It is erased in this order, which is the lock order. */
export const allContent: UserContent[] = [
  accountContent,
  profileContent,
  requestContent,
  itemContent,
  conversationContent,
  pickupContent,
  thanksContent,
  alertContent,
  wantedContent,
  meetupContent,
  likeContent,
  blockContent,
  noticeContent,
  supportContent,
  photoContent,
];
