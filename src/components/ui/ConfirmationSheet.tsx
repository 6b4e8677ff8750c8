import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

type Props = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isPending?: boolean;
  errorMessage?: string;
};

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isPending,
  errorMessage,
  ...sheetProps
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Column gap="sm">
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          isPending={isPending}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={sheetProps.onClose}
        />
      </Column>
    </Sheet>
  );
}
