import { endpoints, type FacebookProblem } from '@hand-me-down/contract';
import { create } from 'zustand';
import { api, onAuthStateChanged, startSession } from '@/core';
import { challengeOf, newSecret } from '@/platform/pkce';
import { secrets } from '@/platform/secrets';
import { serverAddress } from '@/platform/server-address';
import { openSignInBrowser, returnTarget } from '@/platform/sign-in-browser';
import { explainSignInFailure } from './FormScreen';

/** Saved, because the web page reloads on the way and Android may end the app. */
const ATTEMPT_KEY = 'facebook-attempt';

interface Attempt {
  state: string;
  verifier: string;
}

const NOT_CONFIGURED = 'Facebook sign-in isn’t available here yet. Email takes only a moment.';

const problems: Record<FacebookProblem, string | null> = {
  cancelled: null,
  busy: 'Facebook is busy just now. Try again in a few minutes, or use your email.',
  failed: 'Facebook couldn’t sign you in. Try again, or use your email.',
};

/** Why the last try did not sign the parent in, for Welcome to show. */
export const useFacebookNote = create<string | null>(() => null);

onAuthStateChanged(() => useFacebookNote.setState(null));

function noteFailure(failure: unknown): void {
  useFacebookNote.setState(explainSignInFailure(failure));
}

async function finish({ state, ticket, problem }: Record<string, unknown>): Promise<void> {
  const attempt = JSON.parse((await secrets.read(ATTEMPT_KEY)) ?? 'null') as Attempt | null;
  // Anyone can send this link, so only the answer to this device's own attempt counts.
  if (!attempt || attempt.state !== state) return;
  await secrets.remove(ATTEMPT_KEY);

  if (typeof ticket !== 'string') {
    const known = Object.entries(problems).find(([name]) => name === problem);
    useFacebookNote.setState(known ? known[1] : problems.failed);
    return;
  }
  await startSession(
    await api.signInWithFacebook({ body: { ticket, verifier: attempt.verifier } }),
  );
}

const finishing = new Map<unknown, Promise<void>>();

/** On Android an answer reaches both the browser call and the router, and must act only once. */
export function finishFacebookSignIn(answer: Record<string, unknown>): Promise<void> {
  const finished = finishing.get(answer.state) ?? finish(answer).catch(noteFailure);
  finishing.set(answer.state, finished);
  return finished;
}

async function begin(): Promise<void> {
  if (!(await api.getFacebookStatus()).configured) {
    useFacebookNote.setState(NOT_CONFIGURED);
    return;
  }

  const attempt: Attempt = { state: newSecret(), verifier: newSecret() };
  await secrets.write(ATTEMPT_KEY, JSON.stringify(attempt));
  const query = new URLSearchParams({
    challenge: await challengeOf(attempt.verifier),
    state: attempt.state,
    return_to: returnTarget,
  });
  const url = `${serverAddress}${endpoints.startFacebook.path}?${query.toString()}`;
  // Without an answer the attempt stays saved: Android can report a dismissal after a success.
  const answer = await openSignInBrowser(url);
  if (answer) await finishFacebookSignIn(answer);
}

export function beginFacebookSignIn(): Promise<void> {
  useFacebookNote.setState(null);
  return begin().catch(noteFailure);
}
