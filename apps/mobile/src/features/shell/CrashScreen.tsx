import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen scroll>
      <EmptyState
        illustration="cloud"
        title="Something went wrong"
        message="Your drafts and unsent messages are safe."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Screen>
  );
}
