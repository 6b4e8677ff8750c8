import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TopicSelector } from './TopicSelector';
import { useIsSignedIn } from '../../store/session';
import { setDraftText, useSupportDraftStore } from '../../store/supportDraft';
import { enqueueDraft } from '../../store/supportQueue';
import { spacing } from '../../theme';
import { countExcessCharacters } from '../../utils/support/messages';
import { Button, IconButton, TextField } from '../ui';

export function MessageComposer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const text = useSupportDraftStore((draft) => draft.text);
  const excessCount = countExcessCharacters(text);

  return (
    <>
      <TopicSelector />
      <TextField
        multiline
        isLabelHidden
        label={t('support.messageLabel')}
        placeholder={t('support.messagePlaceholder')}
        value={text}
        onChangeText={setDraftText}
        errorMessage={excessCount > 0 ? t('support.tooLong', { count: excessCount }) : undefined}
        style={styles.input}
        trailing={
          isSignedIn && (
            <View style={styles.sendButton}>
              <IconButton
                variant="filled"
                icon="arrow-up"
                label={t('support.send')}
                isDisabled={!text.trim() || excessCount > 0}
                onPress={enqueueDraft}
              />
            </View>
          )
        }
      />
      {!isSignedIn && (
        <Button label={t('support.signInToSend')} onPress={() => navigation.navigate('SignIn')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 140 },
  sendButton: { alignSelf: 'flex-end', marginVertical: spacing.xs, marginRight: -spacing.sm },
});
