import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildAgeField } from './ChildAgeField';
import { applyAndClose, type EditorSheetProps } from './editorProps';
import { useSheetDraft } from '../../hooks/common/useSheetDraft';
import type { Party } from '../../utils/party';
import {
  hasTooManyInfants,
  isValidParty,
  MAX_PARTY_SIZE,
  resizeChildAges,
  setChildAge,
  type PartyDraft,
} from '../../utils/search/partyDraft';
import { Button, Divider, Notice, Sheet, Stepper, Text } from '../ui';

type Props = EditorSheetProps<Party> & { party: Party };

export function PartySheet({ party, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useSheetDraft<PartyDraft>(party, sheet.isOpen);
  const [isSubmitted, setIsSubmitted] = useSheetDraft(false, sheet.isOpen);
  const { adultCount, childAges } = draft;

  function submitParty(): void {
    setIsSubmitted(true);
    if (isValidParty(draft)) {
      applyAndClose(sheet, draft);
    }
  }

  const footer = (
    <>
      {hasTooManyInfants(draft) && (
        <Notice tone="error" message={t('search.party.tooManyInfants')} />
      )}
      {isSubmitted && childAges.includes(null) && (
        <Notice tone="error" message={t('search.party.missingAge')} />
      )}
      <Button label={t('common.confirm')} onPress={submitParty} />
    </>
  );

  return (
    // A sheet that grew with each child would move the stepper away between two taps.
    <Sheet {...sheet} isFullHeight title={t('search.party.title')} footer={footer}>
      <Stepper
        label={t('search.party.adults')}
        hint={t('search.party.adultsHint')}
        value={adultCount}
        minValue={1}
        maxValue={MAX_PARTY_SIZE - childAges.length}
        onChange={(count) => setDraft({ ...draft, adultCount: count })}
      />
      <Divider />
      <Stepper
        label={t('search.party.children')}
        hint={t('search.party.childrenHint')}
        value={childAges.length}
        minValue={0}
        maxValue={MAX_PARTY_SIZE - adultCount}
        onChange={(count) => setDraft(resizeChildAges(draft, count))}
      />
      {adultCount + childAges.length === MAX_PARTY_SIZE && (
        <Notice tone="info" message={t('search.party.sizeLimit', { limit: MAX_PARTY_SIZE })} />
      )}
      <Text variant="caption" color="textSecondary">
        {t('search.party.ageRule')}
      </Text>
      {childAges.map((age, childIndex) => (
        <ChildAgeField
          key={childIndex}
          label={t('search.party.child', { number: childIndex + 1 })}
          age={age}
          isInvalid={isSubmitted && age === null}
          onChange={(newAge) => setDraft(setChildAge(draft, childIndex, newAge))}
        />
      ))}
    </Sheet>
  );
}
