/**
 * `refuse`: it cannot be listed. `confirm`: only once the giver vouches for its history.
 * `warn` and `advise`: both parents are told, strongly or gently.
 */
export type GoodsAction = 'refuse' | 'confirm' | 'warn' | 'advise';

export interface GoodsRule {
  id: string;
  action: GoodsAction;
  heading: string;
  toGiver: string;
  toSeeker: string;
  /** What parents call it: patterns over folded text, with commas between. */
  names: string;
  /** Harmless things whose names contain one of `names`. They are read as if they were not there. */
  lookalikes?: string;
  /** Names that count only if the title has one of `ifTitle`, or if the listing has none of `unless`. */
  loose?: { names: string; ifTitle?: string; unless?: string };
  /** It is found inside other things, toys above all, so any mention counts that is not a denial. */
  isPart?: true;
}

/** Most serious first. The operator reviews this table: see docs/safety.md. */
export const goodsTable: readonly GoodsRule[] = [
  {
    id: 'self_feeding',
    action: 'refuse',
    heading: 'Self-feeding pillows and bottle props can’t be listed',
    toGiver:
      'A baby can choke on a propped bottle. They are under a UK safety alert, so please throw it away.',
    toSeeker: 'A baby can choke on a propped bottle. Please don’t use this.',
    names: `self ?feed(?:ing|er)? (?:baby |bottle |support ){0,2}(?:pillow|cushion|prop|holder|support|bottle),
      bottle (?:feeding )?prop(?:per|ping)?, bottle (?:holder|holding|support) (?:pillow|cushion),
      hands ?free (?:baby )?(?:bottle (?:holder|feeder|feeding)|feeding (?:pillow|cushion)),
      (?:props?|holds?) (?:up )?(?:the |a |babys )?bottle (?:up|for you|so (?:the )?baby)`,
  },
  {
    id: 'sleep_pillow',
    action: 'refuse',
    heading: 'Baby sleep pillows can’t be listed',
    toGiver:
      'A pillow can suffocate a sleeping baby. They are under a UK safety alert, so please throw it away.',
    toSeeker: 'A pillow can suffocate a sleeping baby. Please don’t use this.',
    names: `(?:baby|babys|infant|newborn) (?:sleep|sleeping|cot|crib) (?:head )?pillow,
      (?:flat ?head|head shap(?:e|ing)|plagiocephaly) (?:prevention |support |baby )?(?:pillow|cushion),
      (?:crib|moses basket) pillow, pillow for (?:a )?(?:baby|babies|newborn|infant|flat head)`,
    loose: {
      names: '(?:baby|babys|infant|newborn) (?:head )?pillow',
      unless: 'bouncer, swing, rocker, liner, insert, seat, (?:high ?)?chair, bath, (?:play ?)?mat',
    },
    lookalikes: `pillow ?case, (?:nursing|feeding|breastfeeding|pregnancy|maternity|tummy time|bath) (?:baby )?pillow`,
  },
  {
    id: 'medicine',
    action: 'refuse',
    heading: 'Medicines can’t be listed',
    toGiver:
      'They mustn’t pass between households, even unopened. Any pharmacy will take them back.',
    toSeeker: 'Medicines mustn’t pass between households. Ask a pharmacist instead.',
    names: `medicine, medication, calpol, calprofen, nurofen, paracetamol, ibuprofen, piriton, piriteze,
      antihistamine, antibiotic, amoxicillin, gaviscon, infacol, omeprazole, movicol, laxido, lactulose,
      melatonin, inhaler, ventolin, salbutamol, epi ?pen, dioralyte, bonjela, anbesol, calgel, gripe water,
      hydrocortisone, steroid cream, cough (?:syrup|mixture), teething (?:gel|powder|granule),
      (?:colic|eye|ear) drop, prescription (?:cream|tablet|drug), painkiller`,
    lookalikes: `(?:medicine|medication|calpol|inhaler|epi ?pen) (?:ball|spoon|syringe|dummy|soother|box|case|pouch|spacer|chart|feeder),
      calpol (?:vapour |night )?(?:plug|night ?light|thermometer),
      marvell?ous medicine, (?:giving|give|gave|measuring|measure|taking|keeping|keep|kept|storing|stored?|spilt|spilled) (?:\\w+ )?(?:medicine|medication|calpol)`,
  },
  {
    id: 'car_seat',
    action: 'confirm',
    heading: 'Car seats need a known history',
    toGiver:
      'A crash can weaken a seat without leaving a mark, so only pass on one that you can vouch for.',
    toSeeker:
      'Before you use it, check its labels and instructions, and that it fits your car and your child.',
    names: `car ?seat, car (?:booster|safety seat|chair), (?:high ?back(?:ed)?|backless) booster,
      iso ?fix (?:seat|base|booster), i ?size (?:seat|base), infant carrier, (?:rear|forward) facing (?:child )?seat,
      group [0-3](?: ?[0-3]| and){0,3} (?:seat|booster)`,
    loose: {
      names: 'booster (?:seat|cushion)',
      unless:
        'dining, table, (?:high ?)?chair, meal, mealtime, eating, feeding, weaning, tray, kitchen',
    },
  },
  {
    id: 'sleep_product',
    action: 'warn',
    heading: 'Not safe for sleep',
    toGiver:
      'Cot bumpers, positioners, nests and pods can suffocate a baby. Please think twice before passing this on.',
    toSeeker:
      'Cot bumpers, positioners, nests and pods can suffocate a baby. A clear, flat cot is safest.',
    names: `(?:cot|crib|cot ?bed|braided|plaited) bumper, (?:sleep|sleeping|baby|anti roll) positioner,
      (?:baby|sleep|sleeping|newborn|cot|snuggle) ?(?:nest|pod), (?:cot|crib|sleep|reflux|anti roll) wedge,
      anti roll (?:pillow|cushion), sleepyhead, dock ?a ?tot, cocoonababy`,
    loose: { ifTitle: 'cot, crib, cotbed, bedding', names: 'bumper' },
  },
  {
    id: 'mattress',
    action: 'advise',
    heading: 'A new mattress is safest',
    toGiver: 'Pass one on only if it is firm, flat and waterproof, with no tears or sagging.',
    toSeeker:
      'If you use this one, check that it is firm, flat and waterproof, with no tears or sagging.',
    names: `(?:cot|crib|cot ?bed|moses|basket|bassinet|carrycot|pram|baby) (?:foam |sprung |spring |size )?matt?ress`,
    loose: {
      ifTitle:
        'cot, crib, cotbed, moses, bassinet, carrycot, cradle, co ?sleeper, next ?(?:2|to) ?me',
      names: 'matt?ress',
    },
  },
  {
    id: 'helmet',
    action: 'advise',
    heading: 'Helmet damage can be invisible',
    toGiver: 'Pass it on only if it has never been in a crash or had a hard knock.',
    toSeeker:
      'Ask whether it has ever been in a crash or had a hard knock. If nobody knows, leave it.',
    names: 'helmet, riding hat, skull ?cap',
    lookalikes: `(?:fire ?man|firefighter|fire|police|policeman|knight|viking|roman|astronaut|space|builder|soldier|stormtrooper)s? helmet`,
  },
  {
    id: 'batteries_magnets',
    action: 'advise',
    heading: 'Dangerous if swallowed',
    toGiver: 'Check that any button battery cover is screwed shut, and that no magnet is loose.',
    toSeeker:
      'Check that any button battery cover is screwed shut and no magnet is loose. If one is swallowed, go straight to A&E.',
    names: `(?:button|coin|watch) (?:cell )?batter(?:y|ie), (?:button|coin) cell, cr ?20(?:16|25|32), lr ?4[14], ag ?13,
      (?:small|tiny|little|mini|strong|neodymium) magnet, magna ?tile, magformer, geomag,
      magnet(?:ic)? (?:building |construction )?(?:ball|bead|tile|block|stick|rod|marble|letter|number|set|toy)`,
    isPart: true,
  },
  {
    id: 'formula',
    action: 'advise',
    heading: 'Formula must be sealed and in date',
    toGiver: 'Pass it on only if it is unopened, and say what its use-by date is.',
    toSeeker: 'Check the seal and the use-by date before you take it.',
    names: `formula, (?:infant|baby|first|follow on|growing up|toddler|hungry) milk, aptamil, kendamil,
      cow (?:and |n )?gate, sma (?:pro|advanced|first), nutramigen, neocate`,
    lookalikes: `formula (?:1|one|e)(?! ?(?:tin|tub|box|x))\\b, (?:maths?|gentle|secret|washable) formula,
      (?:formula|baby milk) (?:milk |powder )?(?:maker|machine|prep|pot|dispenser|kettle|scoop|bottle|warmer|fed),
      (?:makes?|making|made|prepares?|preparing|mixing|warms?|warming|heats?) (?:up )?(?:\\w+ ){0,3}formula`,
  },
];

/** What the giver of a `confirm` item agrees to. */
export const historyStatement =
  'I know its whole history. It has never been in a crash, and it has its labels and instructions.';
