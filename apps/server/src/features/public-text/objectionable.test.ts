import { districts } from '@hand-me-down/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { objectionableWordIn } from './objectionable';

const list = (text: string) => text.split(/;\s+/);

test('every place and code in the district table passes', () => {
  const names = districts.flatMap(({ code, place }) => [code, place]);
  expect(names.filter(objectionableWordIn)).toEqual([]);
});

test.each(
  Object.entries({
    places: `Scunthorpe; Penistone; Clitheroe; Cockermouth; Cockfosters; Chorlton-cum-Hardy; Sussex;
      Shitterton; Twatt; Bitchfield; Lightwater; Offa’s Dyke; Pratts Bottom; Titchfield; Arsenal`,
    names: `Dick; Fanny; Shital; Harshit; Dikshit; Analise; Cassandra; Hancock; Cockburn; Cummings;
      Hooker; Van Dyke; Fagan; Nigel; Phuc; Fu; Bich Ngoc; Fukuda; Wankhede; Pornthip; Kuntal; Semen;
      Assad; Titus; Yamashita; Kike; Arsène; Slutsky; Fick; Pakiza; Wogan; Shitu; Shitta`,
    books: `Moby-Dick; Dick Whittington; Hickory Dickory Dock; The Owl and the Pussy-cat; Puss in Boots;
      Cock-a-Doodle-Doo; Each Peach Pear Plum; Winnie-the-Pooh; Georgie Porgie; Dick King-Smith;
      Let’s Talk About Sex; Blue Tit Chick; The Ox and the Ass; Titty and Roger; Kung Fu Panda`,
    goods: `Bassinet; Breast pump; Nipple shields; Boob nursing top; Shuttlecocks; Cocker spaniel toy;
      Flame retardant; Unisex; Same sex twins; Cot-cum-bed; Pussy bow blouse; Analogue clock; Therapist;
      Grape cutter; Cockpit; Model 455; FK-200; Size 5 hit; The pen is missing; Finger prick; A B C blocks`,
  }),
)('%s pass', (_kind, texts) => {
  expect(list(texts).filter(objectionableWordIn)).toEqual([]);
});

test('swearing and slurs are found, disguised or not', () => {
  const rude =
    list(`fuck; FUCKING pram; motherfucker; fuuuck; f*ck; f**k; f u c k; f.u.c.k; ｆｕｃｋ; shit!;
    sh1t; sh!t; $hit; shitty; bullshit; cunts; wanker; twat; bitches; arsehole; asshole; dickhead;
    bollocks; piss off; bastard; whore!; slut; porn; dildo; sex toys; retard; paki; faggot; n1gger; tranny`);
  expect(rude.filter((text) => !objectionableWordIn(text))).toEqual([]);
});

test('any text gets an answer, and swearing after it is still found', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(objectionableWordIn(`${text}, what a wanker`)).toBeDefined();
    }),
    { seed: 1, numRuns: 300 },
  );
});
