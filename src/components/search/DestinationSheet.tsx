import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { DestinationSuggestions } from './DestinationSuggestions';
import { applyAndClose, type EditorSheetProps } from './editorProps';
import type { DestinationSummary } from '../../../api/generated';
import { useSheetDraft } from '../../hooks/common/useSheetDraft';
import { ClearButton, Sheet, TextField } from '../ui';

const MAX_QUERY_LENGTH = 100;

type Props = EditorSheetProps<DestinationSummary | null> & {
  recentDestinations?: DestinationSummary[];
};

export function DestinationSheet({ recentDestinations = [], ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useSheetDraft('', sheet.isOpen);

  const clearButton = (
    <ClearButton label={t('search.destination.clear')} onPress={() => setText('')} />
  );

  return (
    <Sheet {...sheet} isFullHeight initialFocusRef={inputRef} title={t('search.destination.title')}>
      <TextField
        isLabelHidden
        label={t('search.destination.input')}
        placeholder={t('search.destination.input')}
        icon="search"
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        ref={inputRef}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        trailing={text !== '' && clearButton}
      />
      <DestinationSuggestions
        query={text.trim()}
        recentDestinations={recentDestinations}
        onSelect={(destination) => applyAndClose(sheet, destination)}
      />
    </Sheet>
  );
}
