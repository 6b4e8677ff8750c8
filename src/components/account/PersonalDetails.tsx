import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailRow } from './EmailRow';
import { NameSheet } from './NameSheet';
import type { UserProfile } from '../../../api/generated';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useIsSignedIn } from '../../store/session';
import { ListCard, ListRow } from '../ui';

type Props = { user: UserProfile };

export function PersonalDetails({ user }: Props): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const nameSheet = useDisclosure();
  return (
    <>
      <ListCard>
        {(isSignedIn || user.name !== null) && (
          <ListRow
            icon="person-outline"
            label={t('account.profile.name')}
            title={user.name ?? t('account.profile.addName')}
            onPress={isSignedIn ? nameSheet.onOpen : undefined}
          />
        )}
        <EmailRow label={t('signIn.emailLabel')} email={user.email} />
      </ListCard>
      <NameSheet {...nameSheet} savedName={user.name ?? ''} />
    </>
  );
}
