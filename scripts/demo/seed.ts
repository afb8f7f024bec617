import { randomUUID } from 'node:crypto';
import { createClient, suggestShoeSize, type Client } from '@hand-me-down/contract';
import { recordRecalls, type Server } from '../../apps/server/src';
import { askAboutOldItems, backdateItem, backdateProfiles } from './backdate';
import { illustrate } from './illustrate';
import { listings, type Listing } from './listings';
import { seedMeetups } from './meetups';
import { districtOf, emailOf, parentNames, password, type ParentName } from './parents';
import { play } from './play';
import { likes, stories } from './stories';
import { seedWanted } from './wanted';

/** The brand does not exist, so the link is to GOV.UK's whole list. */
const inventedRecall = {
  title: 'Product Recall: Tuckaby Glide Pushchair (2601-0001)',
  url: 'https://www.gov.uk/product-safety-alerts-reports-recalls',
  published_at: new Date(),
};

async function signUp(baseUrl: string, name: ParentName): Promise<Client> {
  const { token } = await createClient({ baseUrl }).signUp({
    body: { display_name: name, email: emailOf(name), password },
  });
  const client = createClient({ baseUrl, getToken: () => token });
  await client.updateMe({ body: { district_code: districtOf[name] } });
  return client;
}

async function publish(owner: Client, listing: Listing, shade: number): Promise<string> {
  const id = randomUUID();
  const uploads = await Promise.all(
    listing.pictures.map(async (name, index) =>
      owner.uploadItemPhoto({
        params: { id, n: index + 1 },
        picture: await illustrate(name, shade + index),
      }),
    ),
  );
  const {
    title,
    description,
    category: category_id,
    historyConfirmed: history_confirmed,
    details,
  } = listing;
  const photo_paths = uploads.map(({ path }) => path);
  const shoe_size = suggestShoeSize(title);
  await owner.publishItem({
    body: {
      id,
      title,
      description,
      category_id,
      history_confirmed,
      photo_paths,
      shoe_size,
      ...details,
    },
  });
  return id;
}

function lookUp<Value>(map: Map<string, Value>, key: string): Value {
  const value = map.get(key);
  if (!value) throw new Error(`The demo has nothing called ${key}`);
  return value;
}

/** Does everything as a parent would, through the API. SQL only moves dates and confirms emails. */
export async function seed({ url, context }: Server): Promise<void> {
  const { db } = context;
  await recordRecalls(context, [inventedRecall]);
  const parents = new Map<string, Client>();
  for (const name of parentNames) parents.set(name, await signUp(url, name));
  await backdateProfiles(db);

  const items = new Map<string, { id: string; owner: Client }>();
  for (const [index, listing] of listings.entries()) {
    const owner = lookUp(parents, listing.owner);
    const id = await publish(owner, listing, index);
    await backdateItem(db, id, listing.hoursAgo);
    items.set(listing.title, { id, owner });
  }

  await askAboutOldItems(context);

  for (const [name, titles] of Object.entries(likes)) {
    for (const title of titles) {
      await lookUp(parents, name).likeItem({ params: { id: lookUp(items, title).id } });
    }
  }

  for (const story of stories) {
    const { id, owner } = lookUp(items, story.title);
    await play(db, story, id, { owner, requester: lookUp(parents, story.requester) });
  }

  await seedMeetups(db, (name) => lookUp(parents, name));
  await seedWanted(
    db,
    (name) => lookUp(parents, name),
    (title) => lookUp(items, title),
  );
}
