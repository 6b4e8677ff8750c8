import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '../../../api/errors';
import type { Assistant } from '../../hooks/assistant/useAssistant';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { createThemedStyles } from '../../theme';
import { ClearButton, Notice, TextField } from '../ui';

const MAX_TEXT_LENGTH = 1000;

type Props = { assistant: Assistant };

export function DescriptionField({ assistant }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { text, error, setText, submitText, clearText } = assistant;
  const errorMessage = useErrorMessage(error);
  const isTextRefused = isRefusal(error);

  return (
    <>
      <TextField
        multiline
        isLabelHidden
        label={t('assistant.descriptionLabel')}
        placeholder={t('assistant.descriptionPlaceholder')}
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        errorMessage={isTextRefused ? errorMessage : undefined}
        returnKeyType="search"
        submitBehavior="blurAndSubmit"
        onChangeText={setText}
        onSubmitEditing={() => submitText(text)}
        style={styles.input}
        trailing={
          text !== '' && (
            <ClearButton
              label={t('assistant.clearDescription')}
              onPress={clearText}
              style={styles.clearButton}
            />
          )
        }
      />
      {!isOnline && <Notice tone="info" message={t('assistant.offline')} />}
      {isOnline && error && !isTextRefused && (
        <Notice
          tone="error"
          message={errorMessage}
          action={{ label: t('common.retry'), onPress: () => submitText(text) }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ fontScale }) => ({
  input: { minHeight: 88 * fontScale, maxHeight: 150 * fontScale },
  clearButton: { alignSelf: 'flex-start' },
}));
