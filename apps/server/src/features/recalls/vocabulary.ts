import { phrases } from '@hand-me-down/contract';
import { englishWords } from '../../adapters/english-words';

/** Each line is one kind of product, by all its names, longer before shorter. */
export const productKinds = `
  push ?chair, pram, buggy, buggie, stroller, travel system
  car ?seat, infant carrier, booster seat
  high ?chair
  travel cot, play ?pen
  cot ?bed, cot, crib, co ?sleeper
  moses basket, bassinet, carry ?cot
  mattress
  sleep(?:ing)? ?bag, sleep ?sack, swaddle
  (?:baby )?carrier, sling
  bouncer, rocker, bouncy chair
  swing
  walker
  (?:stair|safety|baby) ?gate, gate
  monitor
  night ?light, lamp
  bath (?:seat|support)
  changing (?:table|unit)
  drawer, dresser
  bed
  bed (?:guard|rail)
  dummy, dummie, soother, pacifier
  (?:dummy|soother|pacifier) (?:clip|chain|holder)
  teether, teething (?:ring|toy)
  rattle
  bottle
  cup, beaker
  sterili[sz]er
  (?:play ?|activity )(?:mat|gym)
  teddy bear, teddy, teddie, plush, (?:soft|cuddly) toy
  doll
  puzzle, jigsaw
  block, brick
  train
  kitchen
  scooter
  bike, bicycle
  trike, tricycle
  helmet
  trampoline
  pyjama, pj, pajama
  sleep ?suit, baby ?grow?, romper
  hoodie, hoody, sweatshirt, hooded top
  coat, jacket
  dressing gown, robe
  wellie, welly, wellington
  costume, fancy dress
  rain ?cover
  footmuff
  blanket`
  .trim()
  .split(/\n\s*/)
  .map(phrases);

/** Words that say what a product is like, and never who made it. */
const describing = new Set(
  `a an the of in for baby babys babies infant toddler child childs children childrens kid kids boy
  boys girl girls junior newborn nursery toy toys set kit pack piece pcs assorted various unbranded
  generic model range wooden wood plastic silicone metal cotton fleece foam rubber fabric soft plush
  cuddly mini small large big giant jumbo magnetic electric electronic musical portable foldable
  inflatable adjustable reusable educational interactive sensory montessori activity travel bath play
  light led up pull push along ride on remote control wheel battery double twin safety sleep balance
  convertible red blue green yellow pink purple orange black white grey brown rainbow colourful
  multicoloured animal dinosaur unicorn rabbit bunny bear elephant duck dog cat star princess
  christmas halloween`.split(/\s+/),
);

const dictionary = new Set<string>(englishWords(['english'], 50));

export function isDescriptive(word: string): boolean {
  const participle = /..(?:ing|ed)$/.test(word) && dictionary.has(word);
  return describing.has(word) || participle || /^\d|^.$/.test(word);
}

/** A word that can only be a name. */
export const isCoined = (word: string): boolean => !isDescriptive(word) && !dictionary.has(word);
