import {
  ageLabel,
  filteredAge,
  grownAge,
  oldestAge,
  Refusal,
  searchedAge,
  withAge,
  withoutAge,
  type AgeRange,
  type Alert,
  type SearchFilters,
} from '@hand-me-down/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { api, failureMessage, queryKeys, refetch } from '@/core';
import { AgeField } from '@/features/items';
import { offerNotifications } from '@/features/notifications';
import { newId } from '@/platform/ids';
import { Button, Card, ListRow, Notice, Sheet, SwitchRow, Text, toast } from '@/ui';
import { nameOf, termsOf } from './labels';
import { ALERTS_PATH } from './queries';

interface Props {
  search: SearchFilters;
  onSaved: (alert: Alert) => void;
  onClose: () => void;
}

/** The search with this age in place of whichever it had, in its filter or its words. */
function aged(search: SearchFilters, age: AgeRange | null): SearchFilters {
  const ageless = {
    ...search,
    query: withoutAge(search.query),
    age_from: undefined,
    age_to: undefined,
  };
  return age ? withAge(ageless, age) : ageless;
}

function growthNote(age: AgeRange | null): string {
  if (!age) return 'Choose an age first';
  if (age.to === oldestAge) return 'The age moves on by itself';
  return `The age moves on by itself. In a year it will be ${ageLabel(grownAge(age, 12))}.`;
}

export function SaveAlertSheet({ search: asked, onSaved, onClose }: Props): ReactElement {
  const [id] = useState(newId);
  // A relisted item keeps its first date, and an alert should hear of it all the same.
  const [search, setSearch] = useState<SearchFilters>({ ...asked, listed_within: undefined });
  const [growing, setGrowing] = useState(false);
  const age = searchedAge(search);
  const grows = growing && age !== null;
  const save = useMutation({
    mutationFn: () => api.saveAlert({ body: { id, ...search, grows } }),
    async onSuccess(alert) {
      await refetch(queryKeys.alerts);
      onSaved(alert);
      onClose();
      toast('We’ll tell you as soon as one is listed');
      offerNotifications();
    },
  });

  function manage(): void {
    onClose();
    router.push(ALERTS_PATH);
  }

  const atLimit = save.error instanceof Refusal && save.error.code === 'alert_limit';
  const footer = (
    <>
      {save.error && (
        <Notice
          tone="error"
          message={failureMessage(save.error)}
          action={atLimit ? { label: 'See alerts', onPress: manage } : undefined}
        />
      )}
      <Button label="Save alert" busy={save.isPending} onPress={() => save.mutate()} />
    </>
  );
  return (
    <Sheet title="Tell me when it’s listed" onClose={onClose} footer={footer}>
      <Card list>
        <ListRow icon="notifications-outline" title={nameOf(search)} subtitle={termsOf(search)} />
      </Card>
      <AgeField
        value={age}
        source={age && !filteredAge(search) ? 'from your search' : undefined}
        onChange={(chosen) => setSearch(aged(search, chosen))}
      />
      <Card list>
        <SwitchRow
          icon="trending-up-outline"
          title="Grows with your child"
          subtitle={growthNote(age)}
          value={grows}
          disabled={!age}
          onChange={setGrowing}
        />
      </Card>
      <Text variant="small" colour="muted">
        Only you see your alerts and their ages. We never ask for a child’s name or birthday.
      </Text>
    </Sheet>
  );
}
