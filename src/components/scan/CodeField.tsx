import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';
import { IconButton, TextField } from '../common';
import { useScannerGun } from './useScannerGun';

/** For a field that takes a code from fingers or from a scanner gun, which ends with Enter. */
export const CODE_INPUT = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  selectTextOnFocus: true,
} satisfies TextInputProps;

interface Props {
  label: string;
  focused: boolean;
  onSubmit(text: string): void;
}

export function CodeField({ label, focused, onSubmit }: Props) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const { inputProps } = useScannerGun(code => code !== '' && onSubmit(code));

  useEffect(() => {
    if (focused) input.current?.focus();
  }, [focused]);

  return (
    <TextField
      {...CODE_INPUT}
      {...inputProps}
      ref={input}
      label={label}
      value={text}
      onChangeText={setText}
      enterKeyHint="search"
      trailing={
        <IconButton
          icon={ArrowRight}
          label={t('transfer.scanner.open')}
          disabled={text.trim() === ''}
          onPress={() => onSubmit(text)}
        />
      }
    />
  );
}
