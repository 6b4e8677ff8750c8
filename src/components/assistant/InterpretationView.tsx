import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CriteriaSection, type InterpretationProps } from './CriteriaSection';
import { CriteriaSheets } from './CriteriaSheets';
import { MatchesSection } from './MatchesSection';
import { NoMatchNotice } from './NoMatchNotice';
import type { EditorName } from '../../hooks/assistant/useLabelledCriteria';
import { sizes, spacing } from '../../theme';
import { OfferCardSkeleton } from '../offer';
import { Row, Skeleton, SkeletonBlock } from '../ui';

const SKELETON_CHIP_WIDTHS = [150, 120, 110, 170];

export function InterpretationView(props: InterpretationProps): ReactNode {
  const [openEditor, setOpenEditor] = useState<EditorName | null>(null);

  return (
    <>
      <CriteriaSection {...props} onOpenEditor={setOpenEditor} />
      <MatchesSection
        criteria={props.interpretation.criteria}
        emptyState={<NoMatchNotice {...props} onEditParty={() => setOpenEditor('party')} />}
      />
      <CriteriaSheets {...props} openEditor={openEditor} onClose={() => setOpenEditor(null)} />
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
