/** Each parent's postcode district. The first two are the ones to sign in as. */
export const districtOf = {
  Priya: 'LS6',
  Sam: 'LS6',
  Hannah: 'LS6',
  Tom: 'LS4',
  Aisha: 'LS7',
  Marta: 'LS5',
  Grace: 'LS8',
  Owen: 'LS16',
  Mei: 'LS18',
  Yusuf: 'BD9',
  Chloe: 'M20',
  Daniel: 'SE15',
  Amara: 'N16',
  Ellie: 'BS7',
  Harpreet: 'B13',
  Fiona: 'EH10',
  Carys: 'CF11',
  Niamh: 'BT9',
} as const;

export type ParentName = keyof typeof districtOf;

export const parentNames = Object.keys(districtOf) as ParentName[];

export const password = 'muddy-puddles';

export const emailOf = (name: ParentName): string => `${name.toLowerCase()}@example.com`;
