import { conditionLabels, conditions, districtLabel, isFootwear } from '@hand-me-down/contract';
import { useState, type ReactElement } from 'react';
import { useProfile } from '@/core';
import { settle, type Guessable, type Source } from '@/features/drafts';
import { AgeField, categoryOptions, ShoeSizeField } from '@/features/items';
import { DistrictSheet } from '@/features/location';
import { Button, Card, ChipGroup, ChipRow, Labelled, ListRow, SwitchRow } from '@/ui';
import type { Editor } from './use-editor';

const notes: Partial<Record<Source, string>> = {
  title: 'suggested from your title',
  'last item': 'kept from your last item',
};

/** Everything here is optional, and much of it fills itself in. */
export function ListingDetails({ editor: { draft, change } }: { editor: Editor }): ReactElement {
  const { category_id: category, age, shoe_size: shoeSize } = settle(draft);
  const choose = (choice: Partial<Guessable>): void =>
    change({ chosen: { ...draft.chosen, ...choice } });
  const home = useProfile().district_code;
  const district = draft.district_code ?? home;
  const [choosingDistrict, setChoosingDistrict] = useState(false);
  const [askedForSizes, setAskedForSizes] = useState(false);
  const showSizes = askedForSizes || shoeSize.value !== null || isFootwear(draft.title);

  const settled = category.source !== 'default';
  const states = conditions.map((condition) => ({
    role: 'checkbox' as const,
    label: conditionLabels[condition],
    selected: condition === draft.condition,
    onPress: () => change({ condition: condition === draft.condition ? null : condition }),
  }));
  return (
    <>
      <Labelled
        label="Category"
        note={settled ? notes[category.source] : 'Other, unless you choose'}
      >
        <ChipRow
          scroll
          label="Category"
          options={categoryOptions}
          // Lighting Other would scroll the row past the likelier choices.
          value={settled ? category.value : undefined}
          onChange={(category_id) => choose({ category_id })}
        />
      </Labelled>
      <AgeField
        value={age.value}
        source={notes[age.source]}
        onChange={(value) => choose({ age: value })}
      />
      {showSizes && (
        <ShoeSizeField
          value={shoeSize.value}
          source={notes[shoeSize.source]}
          onChange={(shoe_size) => {
            setAskedForSizes(true);
            choose({ shoe_size });
          }}
        />
      )}
      <Labelled label="Condition">
        <ChipGroup label="Condition" chips={states} />
      </Labelled>
      <Card list>
        <ListRow
          icon="location-outline"
          title={district ? districtLabel(district) : 'Where is it?'}
          trailing={
            <Button
              label="Change"
              aria-label="Change location"
              variant="plain"
              compact
              onPress={() => setChoosingDistrict(true)}
            />
          }
        />
        <SwitchRow
          icon="car-outline"
          title="Can drop off"
          value={draft.can_drop_off}
          onChange={(can_drop_off) => change({ can_drop_off })}
        />
        {!showSizes && (
          <ListRow
            icon="footsteps-outline"
            title="Add a shoe size"
            trailing={null}
            onPress={() => setAskedForSizes(true)}
          />
        )}
      </Card>
      <DistrictSheet
        title="Where is it?"
        visible={choosingDistrict}
        onClose={() => setChoosingDistrict(false)}
        onPick={(district_code) => change({ district_code })}
      />
    </>
  );
}
