import { districtLabel, mentionsPrice } from '@hand-me-down/contract';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/core';
import { categoryOptions } from '@/features/items';
import { DistrictSheet } from '@/features/location';
import { Button, ChipRow, Icon, Notice, space, Text, TextField, type TextFieldRef } from '@/ui';
import { PhotoField } from './PhotoField';
import type { Editor } from './use-editor';

export function ItemForm({ editor }: { editor: Editor }): ReactElement {
  const { draft, errors, change } = editor;
  const home = useProfile().district_code;
  const district = draft.district_code ?? home;
  const description = useRef<TextFieldRef>(null);
  const [choosingDistrict, setChoosingDistrict] = useState(false);
  return (
    <>
      <PhotoField editor={editor} />
      <View style={styles.group}>
        <TextField
          label="Title"
          placeholder="Such as “Winter coat, age 3”"
          value={draft.title}
          onChangeText={(title) => change({ title })}
          error={errors.title}
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => description.current?.focus()}
        />
        {mentionsPrice(draft.title) && (
          <Notice
            icon="pricetag-outline"
            message="Everything here is free, so there’s no need for a price."
          />
        )}
      </View>
      <TextField
        ref={description}
        label="Description"
        placeholder="Anything another parent would want to know"
        multiline
        value={draft.description}
        onChangeText={(text) => change({ description: text })}
        error={errors.description}
      />
      <View style={styles.group}>
        <Text variant="strong">Category</Text>
        <ChipRow
          label="Category"
          options={categoryOptions}
          value={draft.category_id}
          onChange={(category_id) => change({ category_id })}
        />
      </View>
      <View style={styles.place}>
        <Icon name="location-outline" colour="muted" />
        <Text style={styles.fill}>{district && districtLabel(district)}</Text>
        <Button
          label="Change"
          aria-label="Change location"
          variant="plain"
          compact
          onPress={() => setChoosingDistrict(true)}
        />
      </View>
      <DistrictSheet
        title="Where is it?"
        visible={choosingDistrict}
        onClose={() => setChoosingDistrict(false)}
        onPick={(district_code) => change({ district_code })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  place: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
