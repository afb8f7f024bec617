import { randomUUID } from 'node:crypto';
import {
  endpoints,
  type Client,
  type EndpointName,
  type ServerFrame,
} from '@hand-me-down/contract';
import { describe, expect, test } from 'vitest';
import { meetupPlan, qualifyToHost } from '../../test/meetups';
import { byId, clientFor, PASSWORD, picture } from '../../test/parents';
import { startWorld } from '../../test/world';

const world = await startWorld();

/** Priya has listed an item and Sam has asked for it. The caller is neither, unless a test says so. */
async function stage() {
  const [priya, sam] = await Promise.all([world.parent('Priya'), world.parent('Sam')]);
  const item = await priya.list();
  const request = await sam.request(item, 'A private note');
  const chat = { id: request.conversation_id };
  const photo = await sam.api.sendPhoto({
    params: { ...chat, message_id: id() },
    picture: await picture(),
  });
  const pickup = await sam.api.proposePickup({ ...byId(chat), body: tomorrow() });
  const onPickup = { ...byId(chat), body: { id: pickup.id } };
  const alert = await priya.api.saveAlert({ body: { id: id(), query: 'A private note' } });
  const post = await priya.api.postWanted({ body: { id: id(), title: 'Travel cot' } });
  return { alert, post, priya, sam, item, request, chat, photo, onPickup };
}

type Scene = Awaited<ReturnType<typeof stage>>;
type Outcome = 'ok' | number;

interface Case {
  call: (api: Client, scene: Scene) => Promise<unknown>;
  /** With no session, or one that is not valid. */
  signedOut?: Outcome;
  stranger: Outcome;
  /** A suspended stranger. */
  suspended?: Outcome;
  /** Someone whom the item's owner has blocked, or who has blocked her. */
  blocked?: Outcome;
}

const anyone = (outcome: Outcome) => ({
  signedOut: outcome,
  stranger: outcome,
  suspended: outcome,
});
const evenSuspended = (outcome: Outcome) => ({ stranger: outcome, suspended: outcome });
const id = randomUUID;
const tomorrow = () =>
  ({
    id: id(),
    at: new Date(Date.now() + 86_400_000).toISOString(),
    method: 'collection',
  }) as const;
const newEmail = () => `${id()}@example.com`;
const madeUp = 'x'.repeat(43);
/** A page that refuses is not the contract's JSON, so the client keeps its status as the cause. */
const pageStatus = (call: Promise<Response>) =>
  call.catch(({ cause }) => Promise.reject(cause.response));

// Not derived from the contract, so that a wrong access rule there fails here. Unless a case says
// otherwise, signed out is 401 and suspended is 403, and blocked is as for a stranger.
const cases: Record<EndpointName, Case> = {
  signUp: {
    call: (api) =>
      api.signUp({ body: { display_name: 'A', email: newEmail(), password: PASSWORD } }),
    ...anyone('ok'),
  },
  signIn: {
    call: (api, { priya }) => api.signIn({ body: { email: priya.email, password: 'a wrong one' } }),
    ...anyone(401),
  },
  signOut: { call: (api) => api.signOut(), ...evenSuspended('ok') },
  signOutEverywhere: { call: (api) => api.signOutEverywhere(), ...evenSuspended('ok') },
  confirmEmail: { call: (api) => api.confirmEmail({ body: { code: 'wrong' } }), stranger: 400 },
  resendConfirmation: { call: (api) => api.resendConfirmation(), stranger: 'ok' },
  forgotPassword: {
    call: (api) => api.forgotPassword({ body: { email: newEmail() } }),
    ...anyone('ok'),
  },
  resetPassword: {
    call: (api) => api.resetPassword({ body: { code: 'AAAABBBBCCCC', password: PASSWORD } }),
    ...anyone(400),
  },
  changePassword: {
    call: (api) =>
      api.changePassword({ body: { current_password: PASSWORD, new_password: `${PASSWORD}!` } }),
    stranger: 'ok',
  },
  changeEmail: {
    call: (api, { priya }) => api.changeEmail({ body: { email: priya.email, password: PASSWORD } }),
    stranger: 409,
  },

  // This server has no Facebook settings, so these also show that it is off without them.
  getFacebookStatus: { call: (api) => api.getFacebookStatus(), ...anyone('ok') },
  startFacebook: {
    call: (api) =>
      pageStatus(
        api.startFacebook({ query: { challenge: madeUp, state: madeUp, return_to: 'app' } }),
      ),
    ...anyone(404),
  },
  facebookCallback: { call: (api) => pageStatus(api.facebookCallback()), ...anyone(404) },
  getFacebookConfirmation: {
    call: (api) => pageStatus(api.getFacebookConfirmation()),
    ...anyone(400),
  },
  confirmFacebook: { call: (api) => pageStatus(api.confirmFacebook()), ...anyone(400) },
  signInWithFacebook: {
    call: (api) => api.signInWithFacebook({ body: { ticket: madeUp, verifier: madeUp } }),
    ...anyone(400),
  },
  requestFacebookDeletion: {
    call: (api) => api.requestFacebookDeletion({ body: { signed_request: 'a.b' } }),
    ...anyone(400),
  },
  getFacebookDeletion: { call: (api) => pageStatus(api.getFacebookDeletion()), ...anyone(404) },

  getMe: { call: (api) => api.getMe(), ...evenSuspended('ok') },
  updateMe: { call: (api) => api.updateMe({ body: { display_name: 'New' } }), stranger: 'ok' },
  deleteMe: { call: (api) => api.deleteMe(), ...evenSuspended('ok') },
  setAvatar: { call: async (api) => api.setAvatar({ picture: await picture() }), stranger: 'ok' },
  removeAvatar: { call: (api) => api.removeAvatar(), stranger: 'ok' },
  registerDevice: {
    call: (api) => api.registerDevice({ body: { token: id(), platform: 'ios' } }),
    stranger: 'ok',
  },

  saveAlert: { call: (api, { alert }) => api.saveAlert({ body: { id: alert.id } }), stranger: 409 },
  listAlerts: { call: (api) => api.listAlerts(), ...evenSuspended('ok') },
  deleteAlert: { call: (api, { alert }) => api.deleteAlert(byId(alert)), stranger: 'ok' },
  postWanted: {
    call: (api, { post }) => api.postWanted({ body: { id: post.id, title: 'Mine now' } }),
    stranger: 409,
  },
  searchWanted: { call: (api) => api.searchWanted(), ...evenSuspended('ok') },
  findWanting: {
    call: (api) => api.findWanting({ body: { title: 'Travel cot' } }),
    ...evenSuspended('ok'),
  },
  listMyWanted: { call: (api) => api.listMyWanted(), ...evenSuspended('ok') },
  getWanted: {
    call: (api, { post }) => api.getWanted(byId(post)),
    ...evenSuspended('ok'),
    blocked: 404,
  },
  offerItem: {
    call: (api, { post, item }) => api.offerItem({ params: { id: post.id, item_id: item.id } }),
    stranger: 404,
  },
  fulfilWanted: { call: (api, { post }) => api.fulfilWanted(byId(post)), stranger: 404 },
  renewWanted: { call: (api, { post }) => api.renewWanted(byId(post)), stranger: 404 },
  deleteWanted: { call: (api, { post }) => api.deleteWanted(byId(post)), stranger: 'ok' },
  getSharedWanted: { call: (api, { post }) => api.getSharedWanted(byId(post)), ...anyone('ok') },

  uploadItemPhoto: {
    call: async (api, { item }) =>
      api.uploadItemPhoto({ params: { id: item.id, n: 2 }, picture: await picture() }),
    stranger: 404,
  },
  publishItem: {
    call: (api, { item }) =>
      api.publishItem({ body: { id: item.id, title: 'Mine now', photo_paths: item.photo_paths } }),
    stranger: 404,
  },
  getItem: {
    call: (api, { item }) => api.getItem(byId(item)),
    ...evenSuspended('ok'),
    blocked: 404,
  },
  editItem: {
    call: (api, { item }) => api.editItem({ ...byId(item), body: { title: 'Mine now' } }),
    stranger: 404,
  },
  markGiven: { call: (api, { item }) => api.markGiven(byId(item)), stranger: 404 },
  deleteItem: { call: (api, { item }) => api.deleteItem(byId(item)), stranger: 404 },
  confirmItems: {
    call: (api, { item }) => api.confirmItems({ body: { ids: [item.id] } }),
    stranger: 'ok',
  },
  relistItem: { call: (api, { item }) => api.relistItem(byId(item)), stranger: 404 },
  listMyItems: { call: (api) => api.listMyItems(), ...evenSuspended('ok') },
  searchItems: { call: (api) => api.searchItems(), ...evenSuspended('ok') },

  likeItem: { call: (api, { item }) => api.likeItem(byId(item)), stranger: 'ok', blocked: 404 },
  unlikeItem: { call: (api, { item }) => api.unlikeItem(byId(item)), stranger: 'ok' },
  listLikedItems: { call: (api) => api.listLikedItems(), ...evenSuspended('ok') },

  requestItem: {
    call: (api, { item }) => api.requestItem(byId(item)),
    stranger: 'ok',
    blocked: 404,
  },
  listItemRequests: {
    call: (api, { item }) => api.listItemRequests(byId(item)),
    ...evenSuspended(404),
  },
  chooseRequest: { call: (api, { request }) => api.chooseRequest(byId(request)), stranger: 404 },
  unreserveRequest: {
    call: (api, { request }) => api.unreserveRequest(byId(request)),
    stranger: 404,
  },
  declineRequest: { call: (api, { request }) => api.declineRequest(byId(request)), stranger: 404 },
  withdrawRequest: {
    call: (api, { request }) => api.withdrawRequest(byId(request)),
    stranger: 404,
  },
  reopenRequest: { call: (api, { request }) => api.reopenRequest(byId(request)), stranger: 404 },

  listConversations: { call: (api) => api.listConversations(), ...evenSuspended('ok') },
  countUnread: { call: (api) => api.countUnread(), ...evenSuspended('ok') },
  getConversation: {
    call: (api, { chat }) => api.getConversation(byId(chat)),
    ...evenSuspended(404),
  },
  listMessages: { call: (api, { chat }) => api.listMessages(byId(chat)), ...evenSuspended(404) },
  sendMessage: {
    call: (api, { chat }) => api.sendMessage({ ...byId(chat), body: { id: id(), body: 'Hello' } }),
    stranger: 404,
  },
  markRead: {
    call: (api, { chat }) => api.markRead({ ...byId(chat), body: { seq: 1 } }),
    ...evenSuspended(404),
  },

  sendPhoto: {
    call: async (api, { chat }) =>
      api.sendPhoto({ params: { ...chat, message_id: id() }, picture: await picture() }),
    stranger: 404,
  },
  getChatPhoto: {
    call: (api, { chat, photo }) =>
      api.getChatPhoto({ params: { ...chat, file: `${photo.id}.jpg` } }),
    ...evenSuspended(404),
  },
  unsendMessage: {
    call: (api, { chat, photo }) =>
      api.unsendMessage({ params: { ...chat, message_id: photo.id } }),
    stranger: 404,
  },

  getHandOver: { call: (api, { chat }) => api.getHandOver(byId(chat)), ...evenSuspended(404) },
  proposePickup: {
    call: (api, { chat }) => api.proposePickup({ ...byId(chat), body: tomorrow() }),
    stranger: 404,
  },
  acceptPickup: { call: (api, { onPickup }) => api.acceptPickup(onPickup), stranger: 404 },
  cancelPickup: { call: (api, { onPickup }) => api.cancelPickup(onPickup), stranger: 404 },
  recordMissedPickup: {
    call: (api, { onPickup }) => api.recordMissedPickup(onPickup),
    stranger: 404,
  },
  markAllCollected: { call: (api, { chat }) => api.markAllCollected(byId(chat)), stranger: 404 },

  getParent: {
    call: (api, { priya }) => api.getParent(byId(priya)),
    ...evenSuspended('ok'),
    blocked: 404,
  },
  listParentItems: {
    call: (api, { priya }) => api.listParentItems(byId(priya)),
    ...evenSuspended('ok'),
    blocked: 404,
  },
  leaveThanks: {
    call: (api, { request }) => api.leaveThanks({ ...byId(request), body: { text: 'Thanks' } }),
    stranger: 404,
  },
  removeThanks: { call: (api) => api.removeThanks(byId({ id: id() })), stranger: 404 },

  listMeetups: { call: (api) => api.listMeetups(), ...evenSuspended('ok') },
  listMyMeetups: { call: (api) => api.listMyMeetups(), ...evenSuspended('ok') },
  getHosting: { call: (api) => api.getHosting(), ...evenSuspended('ok') },
  hostMeetup: { call: (api) => api.hostMeetup({ body: meetupPlan() }), stranger: 403 },
  getMeetup: { call: (api) => api.getMeetup(byId(meetup)), ...evenSuspended('ok'), blocked: 404 },
  editMeetup: {
    call: (api) => api.editMeetup({ ...byId(meetup), body: { venue: 'My house' } }),
    stranger: 404,
  },
  cancelMeetup: { call: (api) => api.cancelMeetup(byId(meetup)), stranger: 404 },
  joinMeetup: { call: (api) => api.joinMeetup(byId(meetup)), stranger: 'ok', blocked: 404 },
  leaveMeetup: { call: (api) => api.leaveMeetup(byId(meetup)), stranger: 'ok', blocked: 404 },
  listMeetupGuests: { call: (api) => api.listMeetupGuests(byId(meetup)), ...evenSuspended(404) },
  getImpact: { call: (api) => api.getImpact(), ...evenSuspended('ok') },

  listNotices: { call: (api) => api.listNotices(), ...evenSuspended('ok') },
  markNoticesRead: {
    call: (api) => api.markNoticesRead({ body: { until: new Date().toISOString() } }),
    ...evenSuspended('ok'),
  },
  blockUser: { call: (api, { priya }) => api.blockUser(byId(priya)), ...evenSuspended('ok') },
  unblockUser: { call: (api, { priya }) => api.unblockUser(byId(priya)), ...evenSuspended('ok') },
  listBlockedUsers: { call: (api) => api.listBlockedUsers(), ...evenSuspended('ok') },
  exportMe: { call: (api) => api.exportMe(), ...evenSuspended('ok') },

  sendReport: {
    call: (api, { chat }) =>
      api.sendReport({
        body: { id: id(), reason: 'Rude', subject: { kind: 'conversation', ...chat } },
      }),
    ...evenSuspended(404),
  },
  sendFeedback: {
    call: (api) => api.sendFeedback({ body: { id: id(), text: 'Help' } }),
    ...evenSuspended('ok'),
  },

  getMedia: {
    call: (api, { item }) => api.getMedia({ params: { '*': item.photo_paths[0] } }),
    ...anyone('ok'),
  },
  getTerms: { call: (api) => api.getTerms(), ...anyone('ok') },
  getPrivacy: { call: (api) => api.getPrivacy(), ...anyone('ok') },
  getDeleteAccount: { call: (api) => api.getDeleteAccount(), ...anyone('ok') },
  getSharedItem: { call: (api, { item }) => api.getSharedItem(byId(item)), ...anyone('ok') },
  getUnsubscribe: {
    call: (api) => api.getUnsubscribe({ params: { token: id() } }),
    ...anyone('ok'),
  },
  unsubscribe: { call: (api) => api.unsubscribe({ params: { token: id() } }), ...anyone('ok') },
  getReadiness: { call: (api) => api.getReadiness(), ...anyone('ok') },
  getHealth: { call: (api) => api.getHealth(), ...anyone('ok') },
  getOpenApi: { call: (api) => api.getOpenApi(), ...anyone('ok') },
};

test('every endpoint has a case', () => {
  expect(Object.keys(cases).sort()).toEqual(Object.keys(endpoints).sort());
});

const scene = await stage();
await qualifyToHost(world, scene.priya);
const meetup = await scene.priya.api.hostMeetup({ body: meetupPlan() });
await scene.sam.api.joinMeetup(byId(meetup));
const secrets = ['A private note', scene.priya.email, scene.sam.email, scene.sam.id];

async function outcomeOf(call: Case['call'], api: Client): Promise<Outcome> {
  const result = await call(api, scene).then(
    (answer) => ({ answer }),
    (failure) => ({ status: failure.status ?? failure }),
  );
  for (const secret of secrets) expect(JSON.stringify(result)).not.toContain(secret);
  return 'status' in result ? result.status : 'ok';
}

describe.each(Object.entries(cases))(
  '%s',
  (_, { call, signedOut, stranger, suspended, blocked }) => {
    test('signed out', async () => {
      expect(await outcomeOf(call, world.api)).toBe(signedOut ?? 401);
      expect(await outcomeOf(call, clientFor(world.url, 'made-up'))).toBe(signedOut ?? 401);
    });

    test('as a stranger', async () => {
      expect(await outcomeOf(call, (await world.parent()).api)).toBe(stranger);
    });

    test('suspended', async () => {
      const caller = await world.parent();
      await world.sql('UPDATE profiles SET suspended = true WHERE id = $1', caller.id);
      expect(await outcomeOf(call, caller.api)).toBe(suspended ?? 403);
    });

    test('blocked, either way', async () => {
      const [blockedByHer, blockingHer] = await Promise.all([world.parent(), world.parent()]);
      await scene.priya.api.blockUser(byId(blockedByHer));
      await blockingHer.api.blockUser(byId(scene.priya));
      expect(await outcomeOf(call, blockedByHer.api)).toBe(blocked ?? stranger);
      expect(await outcomeOf(call, blockingHer.api)).toBe(blocked ?? stranger);
    });
  },
);

test('none of those calls changed the item or its chat', async () => {
  const { priya, item, request } = scene;
  // She gave one other thing away, to qualify as a host.
  const owner = { ...item.owner, given_count: 1 };
  expect(await priya.api.getItem(byId(item))).toEqual({ ...item, owner, request_count: 2 });
  expect((await priya.api.listAlerts()).items).toEqual([scene.alert]);
  expect((await priya.api.listMyWanted()).items).toEqual([scene.post]);
  expect(await priya.chat(request)).toMatchObject({ request, last_message: { seq: 4 } });
});

describe('socket frames', async () => {
  const { priya, sam, request } = await stage();
  const callers = { stranger: await world.parent(), blocked: await world.parent(), suspended: sam };
  await callers.blocked.request({ id: request.item_id });
  await priya.api.blockUser(byId(callers.blocked));
  await world.sql('UPDATE profiles SET suspended = true WHERE id = $1', sam.id);
  await world.settle();

  const phones = {
    stranger: await callers.stranger.connect(),
    blocked: await callers.blocked.connect(),
    suspended: await callers.suspended.connect(),
  };
  await priya.say(request, 'Hello');
  await priya.api.deleteItem({ params: { id: request.item_id } });
  await world.settle();

  // A suspended parent can still read their own chats.
  const receivers: Record<ServerFrame['type'], (keyof typeof phones)[]> = {
    ready: ['stranger', 'blocked', 'suspended'],
    pong: ['stranger', 'blocked', 'suspended'],
    message: ['suspended'],
    conversation: ['suspended'],
    notification: ['suspended'],
  };

  test.each(Object.entries(receivers))('%s reaches only %j', async (type, expected) => {
    for (const phone of Object.values(phones)) await phone.flush();
    const reached = Object.entries(phones).filter(([, { frames }]) =>
      frames.some((frame) => frame.type === type),
    );
    expect(reached.map(([name]) => name)).toEqual(expected);
  });
});
