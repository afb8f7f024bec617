import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, size, space } from './tokens';
import { Touchable } from './Touchable';
import { useEntrance } from './useEntrance';
import { useLargeText } from './room';
import { IconButton } from './IconButton';

interface Toast {
  message: string;
  title?: string;
  icon?: IconName;
  /** Lets `dismissToast` take it down early. */
  id?: string;
  /** Makes the whole toast a button. Without it, taps pass through to the screen. */
  onPress?: () => void;
}

const SHOWN_MS = 5000;

const useToast = create<{ shown: Toast | null }>(() => ({ shown: null }));
const hide = (): void => useToast.setState({ shown: null });

export function toast(message: string, options: Omit<Toast, 'message'> = {}): void {
  useToast.setState({ shown: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(id: string): void {
  if (useToast.getState().shown?.id === id) hide();
}

/** For a failed action that has no form to show its error in. */
export function toastError(message: string): void {
  toast(message, { icon: 'alert-circle' });
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { shown } = useToast();
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(hide, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  // News covers the header, as a notification does. A confirmation leaves Back in sight.
  const drop = shown?.onPress ? space.sm : size.target + space.xl;
  return (
    <View
      role="status"
      pointerEvents={shown?.onPress ? 'box-none' : 'none'}
      style={[styles.host, { top: top + drop }]}
    >
      {shown && <ToastCard key={shown.message} {...shown} />}
    </View>
  );
}

function ToastCard({ message, title, icon = 'checkmark-circle', onPress }: Toast): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  const entrance = useEntrance(-space.xl);
  const content = (
    <>
      {!largeText && <Icon name={icon} colour="background" />}
      <View style={styles.words}>
        {title && (
          <Text variant="strong" colour="background" numberOfLines={2}>
            {title}
          </Text>
        )}
        <Text
          variant={title ? 'small' : 'strong'}
          colour="background"
          numberOfLines={title ? 4 : undefined}
        >
          {message}
        </Text>
      </View>
    </>
  );
  const open = (): void => {
    hide();
    onPress?.();
  };
  return (
    <Animated.View style={[styles.card, entrance]}>
      {onPress ? (
        <>
          <Touchable onPress={open} style={styles.content}>
            {content}
          </Touchable>
          <IconButton icon="close" label="Dismiss" colour="background" onPress={hide} />
        </>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
    </Animated.View>
  );
}

const useStyles = makeStyles((colours) => ({
  host: { position: 'absolute', left: space.sm, right: space.sm, alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  card: {
    width: '100%',
    maxWidth: size.column,
    flexDirection: 'row',
    borderRadius: radius.md,
    backgroundColor: colours.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
  words: { flex: 1 },
}));
