import { limits } from '@hand-me-down/contract';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ChipGroup, IconButton, space, TextField, useZoomed } from '@/ui';
import { forgetSearches, rememberSearch, useRecentSearches } from './recent-searches';

const TYPING_PAUSE_MS = 180;

interface Props {
  /** Called when typing pauses. It must not change between renders. */
  onSearch: (words: string) => void;
  /** Called when the same words are submitted again. */
  onRepeat: () => void;
  searched: string;
  placeholder?: string;
  /** Sits after the field, such as the filter button. */
  beside?: ReactNode;
}

function RecentSearches({ onPick }: { onPick: (words: string) => void }): ReactElement | null {
  const { searches } = useRecentSearches();
  if (searches.length === 0) return null;
  return (
    <ChipGroup
      scroll
      label="Recent searches"
      chips={[
        ...searches.map((words) => ({
          icon: 'time-outline' as const,
          label: words,
          onPress: () => onPick(words),
        })),
        { icon: 'trash-outline', label: 'Clear recent searches', onPress: forgetSearches },
      ]}
    />
  );
}

export function SearchBar(props: Props): ReactElement {
  const { searched, onSearch, onRepeat, beside, placeholder = 'Search prams, toys…' } = props;
  const [typed, setTyped] = useState(searched);
  // Not undone by leaving the field, which would move the screen under a finger on its way down.
  const [used, setUsed] = useState(false);
  const zoomed = useZoomed();
  const words = typed.trim();
  useEffect(() => {
    const timer = setTimeout(() => onSearch(words), words ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [words, onSearch]);

  function pick(recent: string): void {
    Keyboard.dismiss();
    setTyped(recent);
    onSearch(recent);
    rememberSearch(recent);
  }

  function clear(): void {
    rememberSearch(words);
    setTyped('');
  }

  return (
    <>
      <View style={zoomed ? styles.stack : styles.row}>
        <View style={zoomed ? styles.whole : styles.fill}>
          <TextField
            label="Search"
            hideLabel
            role="searchbox"
            icon="search-outline"
            placeholder={placeholder}
            value={typed}
            onChangeText={setTyped}
            onFocus={() => setUsed(true)}
            onBlur={() => rememberSearch(words)}
            onSubmitEditing={() => (words === searched ? onRepeat() : onSearch(words))}
            maxLength={limits.searchQuery}
            returnKeyType="search"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            trailing={
              typed !== '' && (
                <IconButton
                  icon="close-circle"
                  label="Clear search"
                  colour="muted"
                  onPress={clear}
                />
              )
            }
          />
        </View>
        {beside}
      </View>
      {used && typed === '' && <RecentSearches onPick={pick} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stack: { alignItems: 'flex-start', gap: space.sm },
  whole: { width: '100%' },
  fill: { flex: 1 },
});
