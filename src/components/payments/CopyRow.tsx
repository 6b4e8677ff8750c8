import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showToast } from '../../store/toast';
import { spacing } from '../../theme';
import { IconButton, ListRow } from '../ui';

type Props = {
  label: string;
  value: string;
  /** What a bank's form accepts, where it differs from `value`. */
  clipboardValue?: string;
  hint?: string;
};

export function CopyRow({ label, value, clipboardValue = value, hint }: Props): ReactNode {
  const { t } = useTranslation();

  async function copyValue(): Promise<void> {
    await setStringAsync(clipboardValue);
    showToast({ message: t('payments.transfer.copied', { value: clipboardValue }) });
  }

  const copyButton = (
    <View style={styles.button}>
      <IconButton
        variant="plain"
        color="primary"
        icon="copy-outline"
        label={t('payments.transfer.copy', { label })}
        onPress={copyValue}
      />
    </View>
  );
  return <ListRow label={label} title={value} subtitle={hint} trailing={copyButton} />;
}

// The button's own padding overlaps its neighbours, so that an IBAN fits on one line.
const styles = StyleSheet.create({ button: { marginHorizontal: -spacing.md } });
