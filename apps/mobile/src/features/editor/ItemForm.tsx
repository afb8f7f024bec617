import { mentionsPrice } from '@hand-me-down/contract';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { draftFields } from '@/features/drafts';
import { ContactWarning, GoodsCheck } from '@/features/safety';
import { WantedNearby } from '@/features/wanted';
import { Notice, TextField, type TextFieldRef } from '@/ui';
import { ListingDetails } from './ListingDetails';
import { PhotoField } from './PhotoField';
import type { Editor } from './use-editor';

export function ItemForm({ editor }: { editor: Editor }): ReactElement {
  const { draft, errors, change } = editor;
  const description = useRef<TextFieldRef>(null);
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
        {draft.wanted && (
          <Notice
            tone="good"
            icon="gift-outline"
            message={`We’ll offer this to ${draft.wanted.author} when you publish.`}
          />
        )}
        {!draft.wanted && !draft.published && <WantedNearby listing={draftFields(draft)} />}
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
      <ContactWarning text={`${draft.title}\n${draft.description}`} />
      <GoodsCheck
        listing={draft}
        onConfirm={(history_confirmed) => change({ history_confirmed })}
      />
      <ListingDetails editor={editor} />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
});
