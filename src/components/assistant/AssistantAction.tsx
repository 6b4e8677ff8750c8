import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Interpretation } from '../../../api/generated';
import type { Assistant } from '../../hooks/assistant/useAssistant';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useOffers } from '../../hooks/search/useOffers';
import { useOpenResults } from '../../hooks/search/useOpenResults';
import { Button } from '../ui';

type Props = { assistant: Assistant };
type ResultsButtonProps = { interpretation: Interpretation };

export function AssistantAction({ assistant }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { text, interpretation, hasUnsubmittedText, isPending, submitText } = assistant;

  if (interpretation && !hasUnsubmittedText) {
    return <ResultsButton interpretation={interpretation} />;
  }
  return (
    <Button
      icon="sparkles"
      label={t('assistant.submit')}
      isPending={isPending}
      isDisabled={!isOnline || text.trim() === ''}
      onPress={() => submitText(text)}
    />
  );
}

function ResultsButton({ interpretation }: ResultsButtonProps): ReactNode {
  const { t } = useTranslation();
  const openResults = useOpenResults();
  const isOnline = useIsOnline();
  const { criteria, destination, assumedFields } = interpretation;
  const hasNoMatch = useOffers(criteria).data?.totalCount === 0;

  return (
    <Button
      label={t(hasNoMatch ? 'results.noProperties' : 'assistant.seeResults')}
      isDisabled={!isOnline || hasNoMatch}
      onPress={() => openResults({ criteria, destination, assumedFields })}
    />
  );
}
