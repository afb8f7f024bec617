import type { Item, Recall } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { openWebPage } from '@/platform/links';
import { Icon, makeStyles, radius, space, Text, toastError, Touchable } from '@/ui';
import { SafetyCard } from './SafetyCard';

function RecallLink({ title, url }: Recall): ReactElement {
  const styles = useStyles();
  const open = (): void => {
    openWebPage(url).catch(() => toastError('GOV.UK couldn’t be opened on this device.'));
  };
  return (
    <Touchable role="link" onPress={open} style={styles.link}>
      <Text variant="label" colour="primary" style={styles.fill}>
        Read on GOV.UK: {title}
      </Text>
      <Icon name="open-outline" size={20} colour="primary" />
    </Touchable>
  );
}

export function RecallCard({ item }: { item: Item }): ReactElement | null {
  if (item.recalls.length === 0) return null;
  const before = item.is_mine ? 'pass it on' : 'use it';
  return (
    <SafetyCard
      tone="error"
      icon="warning"
      heading="Possible recall"
      message={`This may match an official safety notice. Compare the model and batch before you ${before}.`}
    >
      {item.recalls.map((recall) => (
        <RecallLink key={recall.url} {...recall} />
      ))}
    </SafetyCard>
  );
}

const useStyles = makeStyles((colours) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.sm,
    backgroundColor: colours.surface,
  },
  fill: { flex: 1 },
}));
