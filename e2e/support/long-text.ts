/** As long as the limits allow, with a word that is wider than a narrow window. */
export const longText = {
  name: 'Alexandria Featherstonehaugh-Cholmondely',
  otherName: 'Oluwadamilolaoluwaseun Adeyemi-Brightman',
  email: 'alexandria.featherstonehaugh.cholmondely@a-long-domain.example.com',
  title: 'Supercalifragilistic wooden train set with bridges & tunnels',
  venue:
    'The children’s corner of Llanfairpwllgwyngyll Community Library, upstairs beside the lift',
  description: `Much loved, and outgrown at last. ${'Every piece is there, in its box. '.repeat(6)}
See www.example.com/a-very-long-address-with-nowhere-to-break/0123456789012345678901234567890`,
};

export const longWords = (length: number) =>
  'We live near Llanfairpwllgwyngyll, and could come on any day but Sunday. '
    .repeat(length)
    .slice(0, length);
