import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiredSessionNotice } from '../../components/account';
import { AccountActions } from '../../components/account/AccountActions';
import { PersonalDetails } from '../../components/account/PersonalDetails';
import { PreferenceList } from '../../components/account/PreferenceList';
import { SavedTravellerList } from '../../components/account/SavedTravellerList';
import { Screen, ScrollContent } from '../../components/common';
import { Section } from '../../components/ui';
import { useAccountStore, useIsSignedIn } from '../../store/session';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useAccountStore((state) => state.user);
  const isSignedIn = useIsSignedIn();

  if (!user) {
    return (
      <Screen title={t('account.settings.title')}>
        <ScrollContent>
          <PreferenceList />
        </ScrollContent>
      </Screen>
    );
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
          <AccountActions />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
