import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColours } from './theme';
import { radius, space, type Colour } from './tokens';
import { Touchable } from './Touchable';
import { useLargeText } from './room';

export const tones = {
  notice: { ground: 'notice', ink: 'onNotice' },
  good: { ground: 'soft', ink: 'primary' },
  error: { ground: 'accentSoft', ink: 'accent' },
  neutral: { ground: 'placeholder', ink: 'text' },
} satisfies Record<string, { ground: Colour; ink: Colour }>;

export type Tone = keyof typeof tones;

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A banner that stays for as long as it is true. */
export function Notice({ message, tone = 'notice', icon, action }: Props): ReactElement {
  const { ground, ink } = tones[tone];
  const largeText = useLargeText();
  const stacked = largeText && action !== undefined;
  const failed = tone === 'error';
  return (
    <View
      role={failed ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, stacked && styles.wrapped, { backgroundColor: useColours()[ground] }]}
    >
      {!largeText && (
        <Icon
          name={icon ?? (failed ? 'alert-circle' : 'information-circle-outline')}
          size={20}
          colour={ink}
        />
      )}
      <Text variant="label" colour={ink} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={stacked ? styles.actionBelow : styles.action}
        >
          <Text variant="label" colour={ink} style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** One a screen. `detail` says what being offline means there. */
export function OfflineNotice({ detail }: { detail: string }): ReactElement {
  return <Notice icon="cloud-offline-outline" message={`Offline – ${detail}`} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '40%', justifyContent: 'center' },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  actionBelow: { width: '100%', justifyContent: 'center', marginTop: -space.sm },
  link: { textDecorationLine: 'underline' },
});
