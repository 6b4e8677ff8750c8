import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AssistantAction } from '../../components/assistant/AssistantAction';
import { AssistantIntro } from '../../components/assistant/AssistantIntro';
import { DescriptionField } from '../../components/assistant/DescriptionField';
import {
  InterpretationSkeleton,
  InterpretationView,
} from '../../components/assistant/InterpretationView';
import { SamplePrompts } from '../../components/assistant/SamplePrompts';
import { Screen, ScrollContent } from '../../components/common';
import { useAssistant } from '../../hooks/assistant/useAssistant';

export function AssistantScreen(): ReactNode {
  const { t } = useTranslation();
  const assistant = useAssistant();
  const { interpretation, isPending, setInterpretation, submitSample } = assistant;
  const isAwaitingText = !isPending && !interpretation;

  return (
    <Screen title={t('assistant.title')} footer={<AssistantAction assistant={assistant} />}>
      <ScrollContent keyboardDismissMode="on-drag">
        {isAwaitingText && <AssistantIntro />}
        <DescriptionField assistant={assistant} />
        {isPending && <InterpretationSkeleton />}
        {interpretation && (
          <InterpretationView interpretation={interpretation} onChange={setInterpretation} />
        )}
        {isAwaitingText && <SamplePrompts onSelect={submitSample} />}
      </ScrollContent>
    </Screen>
  );
}
