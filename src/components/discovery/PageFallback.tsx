import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkFallback, Screen, ScrollContent } from '../common';
import { Skeleton, SkeletonBlock } from '../ui';

type Props = { title: string; query: UseQueryResult };

/** The loading, error and offline states of a page with a picture and an introduction. */
export function PageFallback({ title, query }: Props): ReactNode {
  const { t } = useTranslation();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={180} radius="card" />
      <SkeletonBlock height={28} width="70%" />
      <SkeletonBlock height={14} />
      <SkeletonBlock height={14} width="85%" />
      <SkeletonBlock height={280} radius="card" />
    </Skeleton>
  );
  return (
    <Screen title={title}>
      <ScrollContent>
        <LinkFallback
          query={query}
          skeleton={skeleton}
          notFoundTitle={t('discovery.notFoundTitle')}
        />
      </ScrollContent>
    </Screen>
  );
}
