import { endpoints } from '@hand-me-down/contract';
import type { RawAnswer } from '../../http/handlers';
import { html, page, waysIn } from '../../http/page';

export function confirmPage(name: string, state: string, cancelUrl: string): RawAnswer {
  return page({
    title: `Sign in as ${name}?`,
    body: html`<p>
        Facebook has shared your name with us. We can’t see your friends or post for you.
      </p>
      <p class="muted">
        Carry on only if you’ve just tapped “Continue with Facebook” in Hand-Me-Down.
      </p>
      <form class="actions" method="post" action="${endpoints.confirmFacebook.path}">
        <input type="hidden" name="state" value="${state}" />
        <button class="button">Continue to Hand-Me-Down</button>
        <a class="button plain" href="${cancelUrl}">Cancel</a>
      </form>`,
  });
}

export function expiredPage(): RawAnswer {
  return page({
    status: 400,
    title: 'This sign-in has expired',
    body: html`<p>Go back to Hand-Me-Down and tap “Continue with Facebook” again.</p>
      <p class="muted">A sign-in works once, for ten minutes, in the browser where it began.</p>
      ${waysIn('/')}`,
  });
}

export function notConfiguredPage(): RawAnswer {
  return page({
    status: 404,
    title: 'Facebook sign-in isn’t set up here',
    body: html`<p>Go back to Hand-Me-Down and use your email instead.</p>
      ${waysIn('/')}`,
  });
}

const ukDate = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'Europe/London' });

export function deletionPage(code: string, deletedAt: Date | undefined): RawAnswer {
  if (!deletedAt) {
    return page({
      status: 404,
      title: 'We can’t find that request',
      body: html`<p>Check that the address is the one that Facebook gave you.</p>`,
    });
  }
  return page({
    title: 'Your data has been deleted',
    body: html`<p>
        On ${ukDate.format(deletedAt)}, at Facebook’s request, we deleted any Hand-Me-Down account
        that you signed in to with Facebook, with its profile, items, photos and likes.
      </p>
      <p>Messages that you sent remain with the other parent, shown as from “Deleted user”.</p>
      <p class="muted">Confirmation code: ${code}</p>`,
  });
}
