import { limits, readAge, sameAge, type WantedPost } from '@hand-me-down/contract';
import type { Draft } from '@/features/drafts';

const ASKING =
  /^(wanted|looking for|need(ed)?|(does |has )?anyone (have|got))\b[\s:,-]*((an?|any|some) )?|[\s,]+(wanted|needed|please)\W*$|\?+$/gi;

/** "Looking for a travel cot, please" is listed as "Travel cot". */
function thingIn(title: string): string {
  const thing = title.replace(ASKING, '');
  return thing.length < limits.titleMin ? title : thing.charAt(0).toUpperCase() + thing.slice(1);
}

/** Fills a new draft in from the wanted post that it answers, if there is one. */
export function answering(post: WantedPost | undefined, draft: Draft): Draft {
  if (!post) return draft;
  return {
    ...draft,
    title: thingIn(post.title),
    // An age that is in the title should follow it, should the giver correct that.
    chosen: post.age && !sameAge(post.age, readAge(post.title)) ? { age: post.age } : {},
    wanted: { id: post.id, author: post.author.display_name },
  };
}
