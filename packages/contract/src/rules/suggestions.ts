import type { CategoryId } from './categories';
import { shoeSizes } from './details';
import { foldText } from './text';

// What the editor can guess from a title. The app bundles these words, so they are only the
// commonest; the server's search has a far larger vocabulary.

const FOOTWEAR =
  'shoe boot trainer sandal wellie welly wellington slipper plimsoll pump croc sneaker sock';

/** Singular, with two-word names joined. */
const nouns: Record<Exclude<CategoryId, 'other'>, string> = {
  clothing: `${FOOTWEAR} clothe clothing coat jacket raincoat anorak gilet fleece jumper sweater
    sweatshirt cardigan hoodie top shirt tshirt tee blouse dress skirt trouser jean legging jogger
    short dungaree romper sleepsuit babygrow babygro bodysuit vest pyjama pj nightie onesie snowsuit
    pramsuit puddlesuit suit outfit tight hat mitten glove scarf swimsuit swimwear trunk tracksuit
    waterproof dressinggown pant`,
  toys: `toy lego duplo playmobil brio barbie sylvanian puzzle jigsaw game doll dollshouse teddy
    bear train trainset car truck tractor block brick figure dinosaur scooter trike tricycle rideon
    rattle sorter playkitchen playhouse playset rockinghorse slide trampoline sandpit paddlingpool
    puppet costume dressingup fancydress craft easel tent`,
  books: 'book storybook annual comic magazine paperback hardback dictionary encyclopedia atlas',
  baby_equipment: `pram pushchair buggy stroller travelsystem carrycot carseat booster isofix
    highchair sling carrier bouncer jumperoo walker steriliser bottle breastpump monitor stairgate
    gate playpen playmat bath potty nappy nappie muslin bib changingbag changingmat footmuff
    raincover travelcot sleepingbag`,
  nursery_furniture: `cot cotbed crib bed mattress mosesbasket bassinet wardrobe drawer dresser
    bookcase bookshelf shelf toybox changingtable table chair desk lamp nightlight curtain rug
    bedding duvet blanket sheet`,
  school_and_sport: `uniform blazer pinafore pekit bookbag schoolbag backpack rucksack lunchbox
    pencilcase bike bicycle helmet skate rollerskate skateboard football footballboot shinpad rugby
    cricket tennis racket hockey ballet leotard karate judo wetsuit goggle`,
};

const wordsIn = (list: string): string[] => list.split(/\s+/);

const categoryOfNoun = new Map(
  Object.entries(nouns).flatMap(([category, list]) =>
    wordsIn(list).map((noun) => [noun, category as CategoryId]),
  ),
);

const spellings = (word: string): string[] => [word, word.slice(0, -1), word.replace(/es$/, '')];

function knownNoun(word: string): string | undefined {
  return (word.endsWith('s') ? spellings(word) : [word]).find((form) => categoryOfNoun.has(form));
}

/** The last noun names the thing ("dinosaur pyjamas"), unless it is an extra ("cot with toys"). */
function mainNoun(title: string): string | undefined {
  for (const part of foldText(title).split(/ (?:with|for|and|plus) /)) {
    const words = part.split(' ');
    const found = words.map(
      (word, index) => knownNoun(`${words[index - 1] ?? ''}${word}`) ?? knownNoun(word),
    );
    const noun = found.filter(Boolean).pop();
    if (noun) return noun;
  }
  return undefined;
}

/** Null where the title gives no clue. */
export function suggestCategory(title: string): CategoryId | null {
  const category = categoryOfNoun.get(mainNoun(title) ?? '') ?? null;
  const folded = foldText(title);
  if (category === 'books') return category;
  if (/\b(dolls?|toy(?! (box|story))|pretend) /.test(folded)) return 'toys';
  if (/\bschool\b/.test(folded)) return 'school_and_sport';
  return category;
}

export function isFootwear(title: string): boolean {
  return [...wordsIn(FOOTWEAR), 'footballboot', 'skate', 'rollerskate'].includes(
    mainNoun(title) ?? '',
  );
}

/** Reads "Wellies size 9" or "Trainers UK 10.5", but not "Nappies size 4". */
export function suggestShoeSize(title: string): number | null {
  const [, whole, half] = /\b(?:size|sz|uk) ?(\d{1,2})(\.5| ?½)?(?![\d\-–/])/i.exec(title) ?? [];
  const size = Number(whole) + (half ? 0.5 : 0);
  return isFootwear(title) && shoeSizes.includes(size) ? size : null;
}
