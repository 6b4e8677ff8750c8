import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';

import { AirportField } from './AirportField';
import { DateField } from './DateField';
import { DestinationField } from './DestinationField';
import type { CriteriaEditorProps } from './editorProps';
import { NightChips } from './NightChips';
import { NoMatchNotice } from './NoMatchNotice';
import { PartySheet } from './PartySheet';
import type { EmptyReason } from '../../../api/generated';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useCriteriaFormatters } from '../../hooks/search/useCriteriaFormatters';
import type { DescribedEmptySearch } from '../../hooks/search/useEmptySearch';
import { useFormatters } from '../../i18n/useFormatters';
import { getParty } from '../../utils/search/searchCriteria';
import { Card, Icon, ListCard, ListRow, Row, Text } from '../ui';

type Props = CriteriaEditorProps & {
  emptySearch: DescribedEmptySearch | null;
  /** Receives the offset of a card that gained a notice, which a small screen would not show. */
  onScrollRequest: (offset: number) => void;
};

export function SearchForm({ criteria, emptySearch, onChange, onScrollRequest }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatParty } = useFormatters();
  const { formatAge } = useCriteriaFormatters();
  const partySheet = useDisclosure();
  const party = getParty(criteria);
  const ages = party.childAges.map(formatAge).join(', ');
  const reason = emptySearch?.reason;
  const notice = emptySearch && (
    <NoMatchNotice emptySearch={emptySearch} onChange={onChange} onEditParty={partySheet.onOpen} />
  );

  function scrollToNotice(cardReason: EmptyReason, { nativeEvent }: LayoutChangeEvent): void {
    if (cardReason === reason) {
      onScrollRequest(nativeEvent.layout.y);
    }
  }

  return (
    <>
      <ListCard>
        <DestinationField />
        <AirportField criteria={criteria} onChange={onChange} />
        <>
          <ListRow
            icon="people-outline"
            label={t('search.party.label')}
            title={formatParty(party)}
            subtitle={ages && t('search.party.ages', { ages })}
            onPress={partySheet.onOpen}
          />
          <PartySheet {...partySheet} party={party} onApply={onChange} />
        </>
      </ListCard>
      {reason !== 'dates' && reason !== 'nights' && notice}
      <Card onLayout={(event) => scrollToNotice('dates', event)}>
        <DateField criteria={criteria} onChange={onChange} />
        {reason === 'dates' && notice}
      </Card>
      <Card onLayout={(event) => scrollToNotice('nights', event)}>
        <NightsHeading isAnyLength={!criteria.nights?.length} />
        <NightChips
          criteria={criteria}
          onChange={(nights) => onChange({ nights })}
          notice={reason === 'nights' && notice}
        />
      </Card>
    </>
  );
}

function NightsHeading({ isAnyLength }: { isAnyLength: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Icon name="moon-outline" size={22} color="primary" />
      <Row wrap flex={1} justify="space-between">
        <Text role="heading" variant="heading">
          {t('search.nights.label')}
        </Text>
        {isAnyLength && (
          <Text variant="caption" color="textSecondary">
            {t('search.nights.any')}
          </Text>
        )}
      </Row>
    </Row>
  );
}
