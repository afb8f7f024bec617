import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Header, Screen } from '@/ui';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen scroll header={<Header title="Not found" />}>
      <EmptyState
        illustration="kite"
        title="There’s nothing here"
        message="The link may be old, or missing a part."
        action={{ label: 'Browse items', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
