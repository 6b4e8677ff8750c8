import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getResponseData } from '../../../api/client';
import { interpretDescription, type Interpretation } from '../../../api/generated';
import { showToast } from '../../store/toast';
import { useIsOnline } from '../common/useIsOnline';

export type Assistant = {
  text: string;
  /** The server's interpretation of the submitted text, with the user's later edits. */
  interpretation: Interpretation | null;
  hasUnsubmittedText: boolean;
  isPending: boolean;
  /** The failure of the submitted text, until the text changes. */
  error: Error | null;
  setText: (text: string) => void;
  setInterpretation: (interpretation: Interpretation) => void;
  submitText: (text: string) => void;
  /** As `submitText`, with an undo when `sample` replaces typed text. */
  submitSample: (sample: string) => void;
  clearText: () => void;
};

export function useAssistant(): Assistant {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [interpretation, setInterpretation] = useState<Interpretation | null>(null);
  const mutation = useMutation({
    mutationFn: (submittedText: string) =>
      getResponseData(interpretDescription({ body: { text: submittedText } })),
  });
  const hasUnsubmittedText = text.trim() !== mutation.variables;

  function submitText(newText: string): void {
    setText(newText);
    if (!isOnline || newText.trim() === '') {
      return;
    }
    Keyboard.dismiss();
    setInterpretation(null);
    // A callback passed to `mutate` runs only for the latest call.
    mutation.mutate(newText.trim(), { onSuccess: (result) => setInterpretation(result) });
  }

  function submitSample(sample: string): void {
    if (text.trim() !== '') {
      const action = { label: t('assistant.restoreText'), onPress: () => setText(text) };
      showToast({ message: t('assistant.textReplaced'), action });
    }
    submitText(sample);
  }

  function clearText(): void {
    mutation.reset();
    setText('');
    setInterpretation(null);
  }

  return {
    text,
    interpretation,
    hasUnsubmittedText,
    isPending: mutation.isPending,
    error: hasUnsubmittedText ? null : mutation.error,
    setText,
    setInterpretation,
    submitText,
    submitSample,
    clearText,
  };
}
