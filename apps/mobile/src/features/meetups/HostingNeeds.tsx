import { hostingRefusals, type HostingNeed } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, Card, EmptyState, goBack, Header, ListRow, Screen } from '@/ui';

const steps = [
  {
    need: 'hand_over',
    title: 'Complete one hand-over',
    subtitle: 'Give something to a parent who asked for it, or receive something',
    path: '/give',
  },
  {
    need: 'confirmed_identity',
    title: 'Confirm your email',
    subtitle: 'Enter the code that we sent you',
    path: '/settings/confirm-email',
  },
] as const;

function Checklist({ missing }: { missing: HostingNeed[] }): ReactElement {
  return (
    <>
      <EmptyState
        compact
        illustration="house"
        title="Before you host"
        message="Families will be coming to meet you, so we ask two things of every host."
      />
      <Card list>
        {steps.map(({ need, title, subtitle, path }) =>
          missing.includes(need) ? (
            <ListRow
              key={need}
              icon="ellipse-outline"
              title={title}
              subtitle={subtitle}
              onPress={() => router.push(path)}
            />
          ) : (
            <ListRow
              key={need}
              icon="checkmark-circle"
              title={title}
              trailing={<Badge label="Done" tone="good" />}
            />
          ),
        )}
      </Card>
    </>
  );
}

export function HostingNeeds({ missing }: { missing: HostingNeed[] }): ReactElement {
  return (
    <Screen scroll header={<Header title="Host a meet-up" leading="close" />}>
      {missing.includes('room') ? (
        <EmptyState
          illustration="kite"
          title="Your diary is full"
          message={hostingRefusals.room}
          action={{ label: 'Back to meet-ups', onPress: goBack }}
        />
      ) : (
        <Checklist missing={missing} />
      )}
    </Screen>
  );
}
