import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';
import { space } from './tokens';
import { useLargeText, useSmallScreen } from './room';

interface Props {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** Leaves room for more beneath it. */
  compact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  ...props
}: Props): ReactElement {
  const largeText = useLargeText();
  const compact = useSmallScreen() || props.compact;
  return (
    <View style={[styles.state, compact && styles.compact, largeText && styles.fullWidth]}>
      <Illustration name={illustration} size={largeText ? 56 : compact ? 80 : undefined} />
      <View style={styles.words}>
        <Text variant="heading" centred>
          {title}
        </Text>
        {message && (
          <Text colour="muted" centred>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Button {...action} variant="soft" style={largeText ? styles.stretched : styles.action} />
      )}
    </View>
  );
}

interface ErrorProps {
  /** Null where the call is still waiting for a connection. */
  message: string | null;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorProps): ReactElement {
  return (
    <EmptyState
      illustration="cloud"
      title={message === null ? 'You’re offline' : 'That didn’t load'}
      message={message ?? 'This will appear when you’re back online.'}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  compact: { gap: space.md, paddingTop: space.md, paddingBottom: space.xl },
  fullWidth: { paddingHorizontal: 0 },
  stretched: { alignSelf: 'stretch' },
  words: { maxWidth: 320, gap: space.xs },
  action: { paddingHorizontal: space.xl },
});
