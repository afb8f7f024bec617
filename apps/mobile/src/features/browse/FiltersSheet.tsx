import { districtLabel, radiusChoices } from '@hand-me-down/contract';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ChipRow, Sheet, space, Text } from '@/ui';
import { chooseFilters, radiusLabel, type Filters } from './filters';

const radii = [...radiusChoices, null].map((value) => ({ value, label: radiusLabel(value) }));

const periods = [
  { value: '24h', label: '24 h' },
  { value: '7d', label: '7 days' },
  { value: '30d', label: '30 days' },
  { value: null, label: 'Any' },
] as const;

const orders = [
  { value: 'nearest', label: 'Nearest' },
  { value: 'newest', label: 'Newest' },
] as const;

function Choice<T>(props: ComponentProps<typeof ChipRow<T>>): ReactElement {
  return (
    <View style={styles.choice}>
      <Text variant="strong">{props.label}</Text>
      <ChipRow {...props} />
    </View>
  );
}

interface Props {
  district: string;
  filters: Filters;
  defaults: Filters;
  onClose: () => void;
}

export function FiltersSheet({ district, filters, defaults, onClose }: Props): ReactElement {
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
        onPress={() => setPending({ ...defaults, category: filters.category })}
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.xs },
  actions: { flexDirection: 'row', gap: space.sm },
  reset: { flexGrow: 1 },
  apply: { flexGrow: 3 },
});
