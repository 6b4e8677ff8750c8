import type { ReactNode } from 'react';

import { Icon } from './Icon';

const ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export type SelectionRole = keyof typeof ICONS;

type Props = { role: SelectionRole; isSelected: boolean };

export function SelectionMark({ role, isSelected }: Props): ReactNode {
  return isSelected ? (
    <Icon name={ICONS[role].selected} size={24} color="primary" />
  ) : (
    <Icon name={ICONS[role].unselected} size={24} color="textSecondary" />
  );
}
