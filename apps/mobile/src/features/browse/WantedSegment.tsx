import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { queryKeys, refetch } from '@/core';
import { WantedList } from '@/features/wanted';
import { space } from '@/ui';
import { SearchBar } from './SearchBar';

interface Props {
  district: string;
  /** Miles. Null is the whole UK. */
  radius: number | null;
  /** Given where room is short, when it and the search field scroll away with the list. */
  header?: ReactElement;
  onWiden?: () => void;
}

export function WantedSegment({ district, radius, header, onWiden }: Props): ReactElement {
  const [words, setWords] = useState('');
  const field = (
    <View style={[styles.field, !header && styles.inset]}>
      <SearchBar
        placeholder="What could you spare?"
        searched={words}
        onSearch={setWords}
        onRepeat={() => void refetch(queryKeys.wantedLists)}
      />
    </View>
  );
  return (
    <>
      {!header && field}
      <WantedList
        search={{
          query: words || undefined,
          from_district: district,
          radius_miles: radius ?? undefined,
        }}
        header={
          header && (
            <>
              {header}
              {field}
            </>
          )
        }
        onWiden={onWiden}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg },
  field: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.sm },
});
