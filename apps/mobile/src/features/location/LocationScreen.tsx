import { Refusal } from '@hand-me-down/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, failureMessage, setProfile, useProfile } from '@/core';
import { confirmSignOut, nameInput } from '@/features/auth';
import { Beside, Button, Illustration, Notice, Screen, space, Text, TextField } from '@/ui';
import { DistrictPicker } from './DistrictPicker';
import { useDistrictSearch } from './use-district-search';

export function LocationScreen(): ReactElement {
  const profile = useProfile();
  const [name, setName] = useState<string>();
  const save = useMutation({
    mutationFn: (district_code: string) =>
      api.updateMe({ body: { district_code, display_name: name } }).then(setProfile),
  });
  const search = useDistrictSearch(save.mutate);
  const nameError = save.error instanceof Refusal ? save.error.fields?.display_name : undefined;

  const footer = (
    <>
      {save.error && !nameError && <Notice tone="error" message={failureMessage(save.error)} />}
      <Button label="Continue" busy={save.isPending} onPress={search.submit} />
    </>
  );
  return (
    <Screen scroll footer={footer}>
      <View style={styles.intro}>
        <Beside picture={<Illustration name="house" size={72} />}>
          <Text role="heading" variant="title">
            Where are you?
          </Text>
          <Text colour="muted">So we can show you what’s nearby.</Text>
        </Beside>
      </View>
      {/* A parent who came through Facebook has not yet chosen their name. */}
      {!profile.has_password && (
        <TextField
          {...nameInput}
          value={name ?? profile.display_name}
          onChangeText={setName}
          error={nameError}
        />
      )}
      <DistrictPicker search={search} onSuggestion={search.type} />
      <Button
        label="Sign out"
        variant="plain"
        onPress={() => void confirmSignOut()}
        style={styles.leave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: space.lg },
  leave: { marginTop: 'auto' },
});
