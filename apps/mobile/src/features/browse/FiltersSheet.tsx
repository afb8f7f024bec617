import { districtLabel, radiusChoices } from '@hand-me-down/contract';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AgeField, ShoeSizeField } from '@/features/items';
import { Button, Card, ChipRow, Labelled, Sheet, space, SwitchRow } from '@/ui';
import {
  chooseFilters,
  minimumConditionLabels,
  periodLabels,
  radiusLabel,
  type Filters,
} from './filters';

const radii = [...radiusChoices, null].map((value) => ({ value, label: radiusLabel(value) }));

const periods = [
  ...(['24h', '7d', '30d'] as const).map((value) => ({ value, label: periodLabels[value] })),
  { value: null, label: 'Any' },
];

const conditions = [
  { value: null, label: 'Any condition' },
  ...(['good', 'like_new'] as const).map((value) => ({
    value,
    label: minimumConditionLabels[value],
  })),
];

const orders = [
  { value: 'nearest', label: 'Nearest' },
  { value: 'newest', label: 'Newest' },
] as const;

function Choice<T>(props: ComponentProps<typeof ChipRow<T>>): ReactElement {
  return (
    <Labelled label={props.label}>
      <ChipRow {...props} />
    </Labelled>
  );
}

function ItemFilters({
  pending,
  change,
}: {
  pending: Filters;
  change: (chosen: Partial<Filters>) => void;
}): ReactElement {
  return (
    <>
      <Choice
        label="Listed within"
        options={periods}
        value={pending.listedWithin}
        onChange={(listedWithin) => change({ listedWithin })}
      />
      <Choice
        label="Show first"
        options={orders}
        value={pending.sort}
        onChange={(sort) => change({ sort })}
      />
      <AgeField value={pending.age} onChange={(age) => change({ age })} />
      <ShoeSizeField value={pending.shoeSize} onChange={(shoeSize) => change({ shoeSize })} />
      <Choice
        scroll
        label="Condition"
        options={conditions}
        value={pending.condition}
        onChange={(condition) => change({ condition })}
      />
      <Card list>
        <SwitchRow
          icon="car-outline"
          title="Can drop off"
          value={pending.canDropOff}
          onChange={(canDropOff) => change({ canDropOff })}
        />
      </Card>
    </>
  );
}

interface Props {
  district: string;
  filters: Filters;
  defaults: Filters;
  /** Leaves out the filters that only items have. */
  distanceOnly: boolean;
  onClose: () => void;
}

export function FiltersSheet(props: Props): ReactElement {
  const { district, filters, defaults, distanceOnly, onClose } = props;
  const [pending, setPending] = useState(filters);
  const change = (chosen: Partial<Filters>): void => setPending({ ...pending, ...chosen });

  function apply(): void {
    chooseFilters(pending);
    onClose();
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        label="Reset"
        variant="secondary"
        onPress={() =>
          change(
            distanceOnly
              ? { radius: defaults.radius }
              : { ...defaults, category: filters.category },
          )
        }
        style={styles.reset}
      />
      <Button label="Apply" onPress={apply} style={styles.apply} />
    </View>
  );
  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      <Choice
        label={`Distance from ${districtLabel(district)}`}
        options={radii}
        value={pending.radius}
        onChange={(radius) => change({ radius })}
      />
      {!distanceOnly && <ItemFilters pending={pending} change={change} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  reset: { flexGrow: 1 },
  apply: { flexGrow: 3 },
});
