import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Offer, Tag } from '../../../api/generated';
import { isRoomCountScarce } from '../../utils/offers/offers';
import { Badge, type Tone } from '../ui';

/** Highest priority first. */
const TAG_TONES: { tag: Tag; tone: Tone }[] = [
  { tag: 'deal', tone: 'deal' },
  { tag: 'lastminute', tone: 'warning' },
  { tag: 'festive', tone: 'success' },
];

/** Shows only the tag of highest priority. */
export function TagBadge({ tags }: Pick<Offer, 'tags'>): ReactNode {
  const { t } = useTranslation();
  const match = TAG_TONES.find(({ tag }) => tags.includes(tag));

  return match && <Badge label={t(`catalogue.tags.${match.tag}`)} tone={match.tone} />;
}

export function ItalianResortBadge(): ReactNode {
  const { t } = useTranslation();

  return <Badge label={t('catalogue.italianResort')} tone="info" />;
}

/** Renders nothing unless `availableRoomCount` is scarce. */
export function ScarcityBadge({
  availableRoomCount,
}: Pick<Offer, 'availableRoomCount'>): ReactNode {
  const { t } = useTranslation();

  return (
    isRoomCountScarce(availableRoomCount) && (
      <Badge label={t('offer.remainingRoomCount', { count: availableRoomCount })} tone="warning" />
    )
  );
}
