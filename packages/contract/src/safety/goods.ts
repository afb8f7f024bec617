import { Refusal } from '../errors';
import { goodsTable, type GoodsRule } from './goods-table';
import {
  clausesOf,
  fewWords,
  isDenied,
  isOffered,
  mentionsIn,
  oneOf,
  phrases,
  type ListingText,
  type Mention,
} from './mentions';

const pretend =
  oneOf(`dolls?, dollys?, dollies, toy, pretend, (?:role ?)?play, teddys, barbie, lego,
  playmobil, sylvanian, annabell, baby born, dressing up, dress up, fancy dress, costume`);
const PRETEND_BEFORE = new RegExp(`\\b${pretend} ${fewWords(2)}$`);
const PRETEND_AFTER =
  /^ (?:for|fits) (?:\w+ ){0,3}(?:doll|dolly|dollie|teddy|teddie|dressing up)s?\b/;

/** A title that makes whatever comes with it make-believe, or only something to read about. */
const MAKE_BELIEVE =
  phrases(`dolls?, dolly, pretend, role ?play, barbie, lego, duplo, playmobil, sylvanian,
  figure, costume, dressing up, dress up, fancy dress, (?:doctor|nurse|vet|medical)s? (?:kit|set|bag|case),
  book, paperback, hardback, jigsaw, puzzle, dvd, ride on`);

const isReal = ({ before, after }: Mention): boolean =>
  !PRETEND_BEFORE.test(before) && !PRETEND_AFTER.test(after);

const optional = (list?: string): RegExp | null => (list ? phrases(list) : null);

const matchers = goodsTable.map((rule) => ({
  rule,
  names: phrases(rule.names),
  lookalikes: optional(rule.lookalikes),
  looseNames: optional(rule.loose?.names),
  ifTitle: optional(rule.loose?.ifTitle),
  unless: optional(rule.loose?.unless),
}));

const holds = (clauses: string[], pattern: RegExp): boolean =>
  clauses.some((clause) => clause.search(pattern) >= 0);

/** The clauses that may offer a real thing. In "Books and a car seat", the second one does. */
function clausesAboutRealThings(title: string[], all: string[]): string[] {
  const [subject = '', ...others] = title.join(' and ').split(' and ');
  if (!holds([subject], MAKE_BELIEVE)) return all;
  return /\bdoll/.test(subject)
    ? []
    : [...others, ...all.filter((clause) => /^(?:also|plus) /.test(clause))];
}

/** The rules that a listing falls under, most serious first. */
export function goodsRulesFor(listing: ListingText): GoodsRule[] {
  const title = clausesOf(listing.title);
  const all = [...title, ...clausesOf(listing.description)];
  const aboutRealThings = clausesAboutRealThings(title, all);

  return matchers
    .filter(({ rule, names, lookalikes, looseNames, ifTitle, unless }) => {
      const loose = (!ifTitle || holds(title, ifTitle)) && !(unless && holds(all, unless));
      const patterns = looseNames && loose ? [names, looseNames] : [names];
      return (rule.isPart ? all : aboutRealThings)
        .map((clause) => (lookalikes ? clause.replace(lookalikes, 'thing') : clause))
        .flatMap((clause) => patterns.flatMap((pattern) => mentionsIn(clause, pattern)))
        .some((mention) =>
          rule.isPart ? !isDenied(mention) : isOffered(mention) && isReal(mention),
        );
    })
    .map(({ rule }) => rule);
}

/** Throws the refusal, if any, that the editor and the server both give for a listing. */
export function refuseUnsafeGoods(listing: ListingText & { history_confirmed?: boolean }): void {
  const [rule] = goodsRulesFor(listing);
  if (rule?.action === 'refuse') {
    throw new Refusal('unsafe_goods', rule.heading);
  }
  if (rule?.action === 'confirm' && !listing.history_confirmed) {
    throw Refusal.ofField(
      'unsafe_goods',
      'history_confirmed',
      'Confirm the car seat’s history to list it',
    );
  }
}
