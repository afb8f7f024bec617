import { foldText, type SearchFilters } from '@hand-me-down/contract';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '@/ui';
import { nameOf, termsOf } from './labels';
import { ALERTS_PATH, useAlerts } from './queries';
import { SaveAlertSheet } from './SaveAlertSheet';

interface Props extends Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'compact'> {
  search: SearchFilters;
}

const gistOf = (search: SearchFilters): string => foldText(`${nameOf(search)} ${termsOf(search)}`);

/** Offers to save a search as an alert, or shows that it already is one. */
export function AlertButton({
  search,
  label,
  variant = 'secondary',
  compact,
}: Props): ReactElement {
  const [saving, setSaving] = useState<SearchFilters>();
  // The sheet may add an age, after which the alert no longer reads like this search.
  const [made, setMade] = useState<{ id: string; from: string }>();
  const gist = gistOf(search);
  const saved = useAlerts().items.some(
    (alert) => gistOf(alert.search) === gist || (alert.id === made?.id && made.from === gist),
  );
  return (
    <>
      <Button
        label={saved ? 'Alert saved' : label}
        icon={saved ? 'checkmark-circle' : 'notifications-outline'}
        variant={saved ? 'soft' : variant}
        compact={compact}
        onPress={() => (saved ? router.push(ALERTS_PATH) : setSaving(search))}
      />
      {saving && (
        <SaveAlertSheet
          search={saving}
          onSaved={({ id }) => setMade({ id, from: gistOf(saving) })}
          onClose={() => setSaving(undefined)}
        />
      )}
    </>
  );
}
