import type { ReactNode } from 'react';

import { EMPTY_TRAVELLER_VALUES } from '../../utils/travellers/travellers';
import { Card, Column, Skeleton, SkeletonBlock } from '../ui';

type Props = { travellerCount: number };

export function TravellersSkeleton({ travellerCount }: Props): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: travellerCount }, (_, travellerIndex) => (
        <Card key={travellerIndex}>
          <SkeletonBlock height={22} width="30%" />
          {Object.keys(EMPTY_TRAVELLER_VALUES).map((fieldName) => (
            <Column key={fieldName} gap="sm">
              <SkeletonBlock height={14} width="40%" />
              <SkeletonBlock height={52} radius="button" />
            </Column>
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}
