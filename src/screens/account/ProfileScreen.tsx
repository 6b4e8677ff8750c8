import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiredSessionNotice } from '../../components/account';
import { DeleteAccountRow } from '../../components/account/DeleteAccountRow';
import { PersonalDetails } from '../../components/account/PersonalDetails';
import { PreferenceList } from '../../components/account/PreferenceList';
import { SavedTravellerList } from '../../components/account/SavedTravellerList';
import { SignOutRow } from '../../components/account/SignOutRow';
import { Screen, ScrollContent } from '../../components/common';
import { ListCard, Section } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useAccountStore, useIsSignedIn } from '../../store/session';
import { showToast } from '../../store/toast';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const user = useAccountStore((state) => state.user);
  const isSignedIn = useIsSignedIn();

  function returnToHome(message: string): void {
    navigation.popTo('Home');
    showToast({ message });
  }

  // Sign-out removes the user before the screen closes.
  if (!user) {
    return null;
  }
  return (
    <Screen title={t('account.profile.title')}>
      <ScrollContent>
        <ExpiredSessionNotice message={t('account.profile.expiredMessage')} />
        <PersonalDetails user={user} />
        {isSignedIn && (
          <Section
            title={t('account.travellers.title')}
            subtitle={t('account.travellers.subtitle')}
          >
            <SavedTravellerList />
          </Section>
        )}
        <Section title={t('account.settings.title')}>
          <PreferenceList />
        </Section>
        <Section title={t('account.profile.accountSection')}>
          <ListCard>
            <SignOutRow onSignedOut={() => returnToHome(t('account.signOut.done'))} />
            {isSignedIn && (
              <DeleteAccountRow onDeleted={() => returnToHome(t('account.deletion.done'))} />
            )}
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
