import { joinSpacedLetters } from '@hand-me-down/contract';
import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';

/** In the library's list, but here far likelier to be a name, a place, a bird, a book or a bra. */
const EVERYDAY = new Set(
  `abo anal ass boob chink cock cum dick dyke fag hooker kike negro prick pussy scat semen sex tit
  vagina fuck`.split(/\s+/),
);

/** Their plainly abusive uses, and British slurs that the list lacks. Doubled letters are single. */
const ABUSIVE = `asshole, dickhead, cocksuck, knobhead, bellend, fagg[o]t, paki|, wog|, sex toy, sexy,
  nudes, anal sex, oral sex, bullshit, gobshit, dipshit, f*ck, fck, fuk|, f*k, sh*t, c*nt, b*tch`;

/** No innocent word holds this, so it counts inside any other. */
const ANYWHERE = 'fuck';

/** Whole words that only look like a listed one, once doubled letters are read as single. */
const INNOCENT = [
  'twatt',
  'bich',
  'shiite',
  'shitta',
  'rapeseed',
  'pissarro',
  'spastic cerebral',
  'spastic di',
];

/** What may follow a listed word. Anything else makes another word: Shital, Bitchfield, retardant. */
const ENDING =
  /^(?:[sdey]|e[sdr]|ers|ings?|in|ty|t(?:ed|ing)|o|ography|ity|(?:head|hole|face|bag)s?)?$/i;

const dataset = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => EVERYDAY.has(metadata?.originalWord ?? ''));
for (const word of [...ABUSIVE.split(/,\s+/), ANYWHERE]) {
  dataset.addPhrase((phrase) =>
    phrase.setMetadata({ originalWord: word }).addPattern(parseRawPattern(word)),
  );
}
const { blacklistedTerms, whitelistedTerms = [] } = dataset.build();
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...INNOCENT],
  ...englishRecommendedTransformers,
});

/** The first objectionable word in a text, as it was typed. */
export function objectionableWordIn(typed: string): string | undefined {
  // The library reads "!" as "i", which would hide the end of a word.
  const text = joinSpacedLetters(typed).replace(/!(?!\p{L})/gu, ' ');
  for (const match of matcher.getAllMatches(text, true)) {
    const found = text.slice(match.startIndex, match.endIndex + 1);
    // Digits stand in for letters in "sh1t", but N16 is a district.
    if (found.replace(/\D/g, '').length * 2 >= found.length) continue;
    const startsWord = !/\p{L}/u.test(text.charAt(match.startIndex - 1));
    const rest = /^\p{L}{0,20}/u.exec(text.slice(match.endIndex + 1))?.[0] ?? '';
    const listed = dataset.getPayloadWithPhraseMetadata(match).phraseMetadata?.originalWord;
    if (listed === ANYWHERE || (startsWord && ENDING.test(rest))) return found + rest;
  }
  return undefined;
}
