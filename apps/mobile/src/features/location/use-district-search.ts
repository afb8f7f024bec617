import {
  explainUnknownDistrict,
  findDistrict,
  suggestDistricts,
  type District,
} from '@hand-me-down/contract';
import { useMemo, useState } from 'react';

/** Enough for every district of a city such as Leeds. */
const MOST_SUGGESTIONS = 30;

export interface DistrictSearch {
  typed: string;
  type: (text: string) => void;
  suggestions: District[];
  /** The one district that the text can mean, if there is just one. */
  match: District | undefined;
  error: string | undefined;
  /** Hands over the match's code, and never the text, or else explains what is wrong. */
  submit: () => void;
}

export function useDistrictSearch(onPick: (code: string) => void): DistrictSearch {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const suggestions = useMemo(() => suggestDistricts(typed, MOST_SUGGESTIONS), [typed]);
  const isTown = !/\d/.test(typed) && suggestions.length > 0;
  const match =
    findDistrict(typed) ?? (isTown && suggestions.length === 1 ? suggestions[0] : undefined);

  return {
    typed,
    type: (text) => {
      setTyped(text);
      setError(undefined);
    },
    suggestions,
    match,
    error,
    submit: () => {
      if (match) onPick(match.code);
      else setError(isTown ? 'Choose your district from the list' : explainUnknownDistrict(typed));
    },
  };
}
