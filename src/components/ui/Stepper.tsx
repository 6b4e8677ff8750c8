import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { SplitRow } from './SplitRow';
import { Row } from './Stack';
import { Text } from './Text';
import { announceMessage } from './useAnnouncement';

type Props = {
  label: string;
  hint?: string;
  value: number;
  minValue: number;
  maxValue: number;
  onChange: (value: number) => void;
};

export function Stepper({ label, hint, value, minValue, maxValue, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  function changeValue(newValue: number): void {
    announceMessage(`${label}: ${newValue}`);
    onChange(newValue);
  }

  const controls = (
    <Row>
      <IconButton
        variant="outlined"
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={value <= minValue}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="heading" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        variant="outlined"
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={value >= maxValue}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );

  return (
    <SplitRow trailing={controls}>
      <Text variant="heading">{label}</Text>
      {hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </SplitRow>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 28 } });
