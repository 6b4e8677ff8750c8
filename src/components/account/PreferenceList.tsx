import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/common/useDisclosure';
import { usePreferencesStore } from '../../store/preferences';
import { LANGUAGES } from '../../utils/language';
import { ListCard, ListRow, OptionSheet, type IconName } from '../ui';

type PreferenceRowProps<Value> = {
  icon: IconName;
  label: string;
  hint?: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onSelect: (value: Value) => void;
};

export function PreferenceList(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  return (
    <ListCard>
      <PreferenceRow
        icon="globe-outline"
        label={t('account.settings.language')}
        hint={t('account.settings.languageHint')}
        values={['system', ...LANGUAGES]}
        selectedValue={preferences.language}
        formatValue={(language) => t(`account.settings.options.${language}`)}
        onSelect={(language) => usePreferencesStore.setState({ language })}
      />
      <PreferenceRow
        icon="contrast-outline"
        label={t('account.settings.appearance')}
        values={['system', 'light', 'dark']}
        selectedValue={preferences.appearance}
        formatValue={(appearance) => t(`account.settings.options.${appearance}`)}
        onSelect={(appearance) => usePreferencesStore.setState({ appearance })}
      />
    </ListCard>
  );
}

function PreferenceRow<Value extends string>({
  icon,
  label,
  hint,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: PreferenceRowProps<Value>): ReactNode {
  const sheet = useDisclosure();

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        title={formatValue(selectedValue)}
        onPress={sheet.onOpen}
      />
      <OptionSheet
        {...sheet}
        title={label}
        hint={hint}
        options={values.map((value) => ({ value, title: formatValue(value) }))}
        selectedValue={selectedValue}
        onSelect={onSelect}
      />
    </>
  );
}
