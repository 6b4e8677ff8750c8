import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Offer } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/lists';
import { Column, Icon, Row, Text, type IconName } from '../ui';

type Props = { offer: Pick<Offer, 'date' | 'airportShortName' | 'board' | 'nights'> };
type LineProps = { icon: IconName; text: string };

export function OfferDetails({ offer }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const nights = t('common.nightCount', { count: offer.nights });

  return (
    <Column gap="xs">
      <DetailLine
        icon="airplane-outline"
        text={joinDetails(formatDate(offer.date, 'shortWithWeekday'), offer.airportShortName)}
      />
      <DetailLine
        icon="restaurant-outline"
        text={joinDetails(t(`catalogue.boards.${offer.board}`), nights)}
      />
    </Column>
  );
}

function DetailLine({ icon, text }: LineProps): ReactNode {
  return (
    <Row>
      <Icon name={icon} size={15} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}
