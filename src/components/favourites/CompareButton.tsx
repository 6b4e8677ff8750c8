import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ComparisonSelection } from '../../hooks/favourites/useComparisonSelection';
import { MIN_COMPARED_COUNT } from '../../utils/favourites/comparison';
import { Button } from '../ui';

type Props = { selection: ComparisonSelection };

/** Starts the selection, says what it lacks, and then opens the comparison. */
export function CompareButton({ selection }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSelecting, selectedIds, startSelection } = selection;
  const count = selectedIds.length;

  if (!isSelecting) {
    const label = t('favourites.selection.start');
    return <Button icon="git-compare-outline" label={label} onPress={startSelection} />;
  }
  const isComplete = count >= MIN_COMPARED_COUNT;
  const prompt = t(
    count === 0 ? 'favourites.selection.prompt' : 'favourites.selection.promptSecond',
  );
  return (
    <Button
      icon="git-compare-outline"
      label={isComplete ? t('favourites.selection.submit', { count }) : prompt}
      isDisabled={!isComplete}
      onPress={() => navigation.navigate('Comparison', { departureIds: selectedIds })}
    />
  );
}
