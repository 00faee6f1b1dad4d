import { MAX_FONT_SCALE, TextField } from '@foyer/mobile-ui';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

interface SearchFieldProps {
  label: string;
  maxLength: number;
  /** Called once typing has paused. */
  onSearch: (searchText: string) => void;
}

export function SearchField({ label, maxLength, onSearch }: SearchFieldProps): ReactElement {
  const [text, setText] = useState('');
  const handleSearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => handleSearch(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <TextField
      label={label}
      placeholder={label}
      isLabelHidden
      icon="search-outline"
      // The placeholder is the only visible label, so it has to fit.
      maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      value={text}
      onChangeText={setText}
      maxLength={maxLength}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
    />
  );
}
