import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookButtons } from './BookButtons';
import type { ColumnsProps } from './EntryColumns';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { Button, Sheet } from '../../ui';

/** A button under each column. Stacked buttons would fill the screen, so they go in a sheet. */
export function BookingBar(columns: ColumnsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();

  if (!columns.isStacked) {
    return <BookButtons {...columns} />;
  }
  return (
    <View>
      <Button
        label={t('favourites.comparison.choose')}
        isDisabled={!isOnline}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} title={t('favourites.comparison.chooseTitle')}>
        <BookButtons {...columns} onNavigate={sheet.onClose} />
      </Sheet>
    </View>
  );
}
