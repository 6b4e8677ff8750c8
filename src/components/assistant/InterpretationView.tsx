import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CriteriaSection, type InterpretationProps } from './CriteriaSection';
import { CriteriaSheets } from './CriteriaSheets';
import { MatchesSection } from './MatchesSection';
import { SuggestionNotice } from './SuggestionNotice';
import type { EditorName } from '../../hooks/assistant/useLabelledCriteria';
import { sizes, spacing } from '../../theme';
import { OfferCardSkeleton } from '../offer';
import { Notice, Row, Skeleton, SkeletonBlock } from '../ui';

const SKELETON_CHIP_WIDTHS = [150, 120, 110, 170];

export function InterpretationView(props: InterpretationProps): ReactNode {
  const { t } = useTranslation();
  const [activeEditor, setActiveEditor] = useState<EditorName | null>(null);
  const { unofferedCountries } = props.interpretation;

  return (
    <>
      {unofferedCountries.length > 0 && (
        <Notice
          tone="warning"
          title={t('assistant.unofferedTitle', { names: unofferedCountries.join(', ') })}
          message={t('assistant.unofferedMessage')}
        />
      )}
      <CriteriaSection {...props} onOpenEditor={setActiveEditor} />
      <MatchesSection
        criteria={props.interpretation.criteria}
        emptyState={<SuggestionNotice {...props} onEditParty={() => setActiveEditor('party')} />}
      />
      <CriteriaSheets
        {...props}
        activeEditor={activeEditor}
        onClose={() => setActiveEditor(null)}
      />
    </>
  );
}

export function InterpretationSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={22} width="55%" />
      <Row wrap>
        {SKELETON_CHIP_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={sizes.touchTarget} radius="sheet" />
        ))}
      </Row>
      <OfferCardSkeleton />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingTop: spacing.lg } });
