import type { ReactNode } from 'react';

import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

type Props<Value> = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  hint?: string;
  options: { value: Value; title: string; subtitle?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value extends string | null>({
  hint,
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: Props<Value>): ReactNode {
  function selectValue(value: Value): void {
    onSelect(value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <Column gap="xs" role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ value, ...labels }) => (
          <OptionRow
            key={String(value)}
            {...labels}
            role="radio"
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </Column>
      {hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Sheet>
  );
}
