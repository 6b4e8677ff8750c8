import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TermsText } from './TermsText';
import type { TermsDetail } from '../../../api/generated';
import { Card, Icon, Row, Text } from '../ui';

const SECTIONS = [
  { name: 'cancellationFees', icon: 'close-circle-outline' },
  { name: 'entryRequirements', icon: 'id-card-outline' },
  { name: 'paymentConditions', icon: 'card-outline' },
  { name: 'packageTravelRights', icon: 'shield-checkmark-outline' },
  { name: 'organiserContacts', icon: 'business-outline' },
] as const;

type Props = { terms: TermsDetail };

export function TermsSections({ terms }: Props): ReactNode {
  const { t } = useTranslation();
  return SECTIONS.filter(({ name }) => terms[name]).map(({ name, icon }) => (
    <Card key={name} gap="sm">
      <Row>
        <Icon name={icon} size={22} color="primary" />
        <Text role="heading" variant="heading">
          {t(`checkout.terms.sections.${name}`)}
        </Text>
      </Row>
      <TermsText selectable text={terms[name] ?? ''} />
    </Card>
  ));
}
