import type { RawAnswer } from '../../http/handlers';
import { html, page } from '../../http/page';

// Templates. The operator completes each part in square brackets and has the whole reviewed before
// launch. A change to the terms also changes TERMS_VERSION in ../auth.

const NO_CONTACT = '[contact email]';

export function termsPage(contact = NO_CONTACT): RawAnswer {
  return page({
    title: 'Terms of use',
    body: html`<p>
        Hand-Me-Down is run by [operator’s name and address]. Write to us at ${contact}, or in the
        app under Feedback and help. You must be 18 or over and live in the UK.
      </p>
      <h2>Everything is free</h2>
      <p>
        Don’t ask for money or postage, and don’t take things in order to sell them. We don’t own,
        inspect or guarantee anything listed: check that it is safe before a child uses it.
      </p>
      <h2>What you may not post</h2>
      <ul>
        <li>Anything illegal, sexual, hateful, threatening or misleading.</li>
        <li>Photos that show a child, or anyone else’s personal details.</li>
        <li>
          Medicines, baby sleep pillows, self-feeding products, or anything that has been recalled.
        </li>
      </ul>
      <p>
        An automatic filter refuses offensive words in public text, and the goods above by name. If
        it is wrong about something of yours, tell us. It does not read your chats.
      </p>
      <h2>Reports, blocks and appeals</h2>
      <p>
        You can report anything and block anyone. We may hide what breaks these terms, or restrict
        an account, and we’ll tell you when we do. You can appeal in the app. We aim to act on
        reports within [time].
      </p>
      <h2>Your content and your account</h2>
      <p>
        What you post stays yours, and you let us show it in order to run the service. You can
        <a href="/delete-account">delete your account</a> at any time. The
        <a href="/privacy">privacy notice</a> says what we keep.
      </p>
      <h2>Liability and law</h2>
      <p>[Limits of liability, and the governing law.]</p>`,
  });
}

export function privacyPage(contact = NO_CONTACT): RawAnswer {
  return page({
    title: 'Privacy notice',
    body: html`<p>
        [Operator’s name, address and ICO registration number] is the controller of your data. Write
        to us at ${contact}.
      </p>
      <h2>What we hold</h2>
      <p>
        Your name, photo, postcode district, email or Facebook id, and what you post, like, request
        and send. We never ask for your address or a child’s name, and we strip the location from
        photos. We use it to run the service and keep it safe: [lawful bases].
      </p>
      <h2>Who sees it</h2>
      <p>
        Other parents see your name, photo, joining date, listings with their district, thank-yous
        and counts of things given. A giver whom you ask also sees roughly how far away you are, how
        many things you have received, and repeated missed pickups. A meet-up’s host sees your name
        if you say that you are going. Other parents see your open wanted posts; your alerts, and
        any age in them, are shown to nobody. Anyone with a listing’s link sees its title, photo and
        district. Moderators read a chat only when one of its parents reports it. Our processors are
        [hosting, email and push providers].
      </p>
      <h2>How long we keep it</h2>
      <ul>
        <li>Your account and what you post: until you delete them.</li>
        <li>Messages that you sent: until the other parent has also left.</li>
        <li>Photos that you never published: 24 hours.</li>
        <li>A sign-in: until 180 days after its last use. An emailed code: 24 hours at most.</li>
        <li>A wanted post: 90 days after it expires.</li>
        <li>A meet-up, and who was going: 30 days after its date.</li>
        <li>A report, with a copy of what was reported: 12 months after it is resolved.</li>
        <li>
          A scrambled form of a restricted account’s email or Facebook id: 12 months after deletion.
        </li>
        <li>Backups: [period].</li>
      </ul>
      <h2>Your rights</h2>
      <p>
        In the app you can correct your details, export your data and
        <a href="/delete-account">delete your account</a>. You can also object, or complain to the
        Information Commissioner’s Office.
      </p>`,
  });
}

/** Leads into the web app, so that there is one way to delete an account, for Facebook users too. */
export function deleteAccountPage(contact = NO_CONTACT): RawAnswer {
  return page({
    title: 'Delete your account',
    body: html`<p>
        You can do this here, without the phone app. You’ll be asked to sign in and confirm.
      </p>
      <p>
        Your profile, items, photos and likes are removed at once. Messages that you sent remain
        with the other parent, shown as from “Deleted user”. The
        <a href="/privacy">privacy notice</a> lists the little else that is kept.
      </p>
      <p class="muted">If you can’t sign in, write to ${contact}.</p>
      <div class="actions">
        <a class="button" href="/settings/delete-account">Sign in and delete my account</a>
      </div>`,
  });
}
