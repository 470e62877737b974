import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@core/fields';
import { Button, ErrorNotice, Text, TextField } from '../common';
import type { Prompt } from './useSheets';

interface Props {
  prompt: Prompt;
  close(done: boolean): void;
  onChangeText(text: string): void;
}

export function PromptBody({ prompt, close, onChangeText }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const submit = useMutation({
    mutationFn: () => prompt.onSubmit(text.trim()),
    onSuccess: () => close(true),
  });
  const empty = text.trim() === '';

  return (
    <>
      {prompt.message ? (
        <Text quiet centred>
          {prompt.message}
        </Text>
      ) : null}
      <TextField
        label={prompt.label}
        value={text}
        onChangeText={newText => {
          setText(newText);
          onChangeText(newText);
        }}
        multiline
        maxLength={LIMITS.noteLength}
        error={tried && empty ? (prompt.whenEmpty ?? t('common.required')) : undefined}
      />
      <ErrorNotice error={submit.error} />
      <Button
        label={prompt.accept}
        busy={submit.isPending}
        onPress={() => (empty ? setTried(true) : submit.mutate())}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={() => close(false)} />
    </>
  );
}
