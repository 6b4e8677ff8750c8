import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionListSkeleton } from './OptionListSkeleton';
import type { DestinationSummary } from '../../../api/generated';
import { useDestinationSuggestions } from '../../hooks/search/useDestinationSuggestions';
import { createThemedStyles, radii } from '../../theme';
import { joinDetails } from '../../utils/lists';
import { getDestinationKey } from '../../utils/search/searchCriteria';
import { QueryFallback, RemotePicture } from '../common';
import { Column, Icon, ListRow, Notice, Text } from '../ui';

type Props = {
  query: string;
  recentDestinations: DestinationSummary[];
  /** Receives null for "anywhere". */
  onSelect: (destination: DestinationSummary | null) => void;
};

type GroupProps = Pick<Props, 'onSelect'> & { title: string; destinations: DestinationSummary[] };

export function DestinationSuggestions({ query, recentDestinations, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const suggestionsQuery = useDestinationSuggestions(query);
  const suggestions = suggestionsQuery.isPaused ? undefined : suggestionsQuery.data;
  const hasQuery = query !== '';
  const hasNoMatch = hasQuery && suggestions?.items.length === 0;

  return (
    <Column gap="sm">
      {hasNoMatch && (
        <Notice
          tone="info"
          title={t('search.destination.noMatchTitle', { query: suggestions.query })}
          message={t('search.destination.noMatchMessage')}
        />
      )}
      {(!hasQuery || hasNoMatch) && <AnywhereRow onSelect={onSelect} />}
      {!hasQuery && (
        <DestinationGroup
          title={t('search.destination.recent')}
          destinations={recentDestinations}
          onSelect={onSelect}
        />
      )}
      {suggestions ? (
        <DestinationGroup
          title={t(suggestions.query ? 'search.destination.matches' : 'search.destination.popular')}
          destinations={suggestions.items}
          onSelect={onSelect}
        />
      ) : (
        <QueryFallback isCompact query={suggestionsQuery} skeleton={<OptionListSkeleton />} />
      )}
    </Column>
  );
}

function AnywhereRow({ onSelect }: Pick<Props, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ListRow
      title={t('search.destination.anywhere')}
      subtitle={t('search.destination.anywhereHint')}
      leading={
        <View style={[styles.thumbnail, styles.iconFrame]}>
          <Icon name="earth" size={26} color="primary" />
        </View>
      }
      onPress={() => onSelect(null)}
    />
  );
}

function DestinationGroup({ title, destinations, onSelect }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function describeDestination({ level, parentName, propertyCount }: DestinationSummary): string {
    return joinDetails(
      level === 'locality' ? parentName : t(`search.destination.levels.${level}`),
      level === 'resort' ? parentName : t('results.propertyCount', { count: propertyCount }),
    );
  }

  if (destinations.length === 0) {
    return null;
  }
  return (
    <Column>
      <Text role="heading" variant="caption" weight="bold" color="textSecondary">
        {title}
      </Text>
      {destinations.map((destination) => (
        <ListRow
          key={getDestinationKey(destination)}
          title={destination.name}
          subtitle={describeDestination(destination)}
          leading={<RemotePicture picture={destination.picture} style={styles.thumbnail} />}
          onPress={() => onSelect(destination)}
        />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: { width: 48, height: 48, borderRadius: radii.button },
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primarySurface,
  },
}));
