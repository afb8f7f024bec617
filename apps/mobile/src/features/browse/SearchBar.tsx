import { limits } from '@hand-me-down/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { IconButton, TextField } from '@/ui';

const TYPING_PAUSE_MS = 300;

interface Props {
  /** Called when typing pauses. It must not change between renders. */
  onSearch: (words: string) => void;
  /** Called when the same words are submitted again. */
  onRepeat: () => void;
  searched: string;
}

export function SearchBar({ searched, onSearch, onRepeat }: Props): ReactElement {
  const [typed, setTyped] = useState(searched);
  const words = typed.trim();
  useEffect(() => {
    const timer = setTimeout(() => onSearch(words), words ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [words, onSearch]);
  return (
    <TextField
      label="Search"
      hideLabel
      role="searchbox"
      icon="search-outline"
      placeholder="Search prams, toys…"
      value={typed}
      onChangeText={setTyped}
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
            onPress={() => setTyped('')}
          />
        )
      }
    />
  );
}
