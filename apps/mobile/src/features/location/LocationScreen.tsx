import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, failureMessage, setProfile } from '@/core';
import { confirmSignOut } from '@/features/auth';
import { Button, Illustration, Notice, Screen, space, Text } from '@/ui';
import { DistrictPicker } from './DistrictPicker';
import { useDistrictSearch } from './use-district-search';

export function LocationScreen(): ReactElement {
  const save = useMutation({
    mutationFn: (district_code: string) =>
      api.updateMe({ body: { district_code } }).then(setProfile),
  });
  const search = useDistrictSearch(save.mutate);

  const footer = (
    <>
      {save.error && <Notice tone="error" message={failureMessage(save.error)} />}
      <Button label="Continue" busy={save.isPending} onPress={search.submit} />
    </>
  );
  return (
    <Screen scroll footer={footer}>
      <View style={styles.intro}>
        <Illustration name="house" size={72} />
        <View style={styles.words}>
          <Text role="heading" variant="title">
            Where are you?
          </Text>
          <Text colour="muted">So we can show you what’s nearby.</Text>
        </View>
      </View>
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
  intro: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.lg },
  words: { flex: 1 },
  leave: { marginTop: 'auto' },
});
