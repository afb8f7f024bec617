import {
  ageBands,
  ageLabel,
  sameAge,
  shoeSizeLabel,
  shoeSizes,
  type AgeRange,
} from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { ChipGroup, ChipRow, Labelled } from '@/ui';
import { bandsOf, toggleBand } from './age-bands';
import { dotted } from './labels';

interface Props<Value> {
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** Where the value came from, if the parent did not choose it. */
  source?: string;
}

export function AgeField({ value, onChange, source }: Props<AgeRange>): ReactElement {
  const lit = bandsOf(value);
  const oneBand = lit.some((band) => sameAge(band, value));
  const note = dotted(
    value && !oneBand && ageLabel(value),
    source ?? (lit.length < 2 && 'choose one or more'),
  );
  const chips = [
    { label: 'Any age', selected: !value, onPress: () => onChange(null) },
    ...ageBands.map((band) => ({
      label: ageLabel(band),
      selected: lit.includes(band),
      // The first tap corrects a guess, and does not add to it.
      onPress: () => onChange(source ? band : toggleBand(value, band)),
    })),
  ];
  return (
    <Labelled label="Age" note={note}>
      <ChipGroup scroll label="Age" chips={chips.map((chip) => ({ ...chip, role: 'checkbox' }))} />
    </Labelled>
  );
}

const sizes = [
  { value: null, label: 'Any size' },
  ...shoeSizes.map((value) => ({ value, label: shoeSizeLabel(value) })),
];

export function ShoeSizeField({ value, onChange, source }: Props<number>): ReactElement {
  return (
    <Labelled label="Shoe size" note={source ?? 'UK'}>
      <ChipRow scroll label="Shoe size" options={sizes} value={value} onChange={onChange} />
    </Labelled>
  );
}
