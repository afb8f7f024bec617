import { districtLabel } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { Card, Icon, ListRow, TextField } from '@/ui';
import type { DistrictSearch } from './use-district-search';

interface Props {
  search: DistrictSearch;
  onSuggestion: (code: string) => void;
}

export function DistrictPicker({ search, onSuggestion }: Props): ReactElement {
  return (
    <>
      <TextField
        label="Postcode district"
        placeholder="LS6, a postcode or a town"
        hint="We keep only the first half of a postcode, never your address."
        icon="search-outline"
        autoComplete="postal-code"
        autoCorrect={false}
        returnKeyType="done"
        value={search.typed}
        error={search.error}
        onChangeText={search.type}
        onSubmitEditing={search.submit}
      />
      {search.suggestions.length > 0 && (
        <Card list>
          {search.suggestions.map(({ code }) => (
            <ListRow
              key={code}
              title={districtLabel(code)}
              leading={
                code === search.match?.code ? (
                  <Icon name="checkmark-circle" colour="primary" label="Selected" />
                ) : (
                  <Icon name="location-outline" colour="primary" />
                )
              }
              trailing={null}
              onPress={() => onSuggestion(code)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
