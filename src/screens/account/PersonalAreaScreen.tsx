import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiredSessionNotice } from '../../components/account';
import { AccountGreeting } from '../../components/account/AccountGreeting';
import { AccountLinks } from '../../components/account/AccountLinks';
import { BookingList } from '../../components/account/BookingList';
import { GuestInvitation } from '../../components/account/GuestInvitation';
import { PreferenceList } from '../../components/account/PreferenceList';
import { Screen, ScrollContent } from '../../components/common';
import { Button, Column } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useAccountStore } from '../../store/session';

export function PersonalAreaScreen({ navigation }: ScreenProps<'PersonalArea'>): ReactNode {
  const { t } = useTranslation();
  const user = useAccountStore((state) => state.user);

  if (!user) {
    return (
      <Screen
        title={t('account.title')}
        footer={
          <Button label={t('account.guestAction')} onPress={() => navigation.navigate('SignIn')} />
        }
      >
        <ScrollContent>
          <GuestInvitation />
          <AccountLinks isGuest />
          <PreferenceList />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen title={t('account.title')}>
      <BookingList
        header={
          <Column gap="lg">
            <AccountGreeting user={user} />
            <ExpiredSessionNotice />
            <AccountLinks />
          </Column>
        }
      />
    </Screen>
  );
}
