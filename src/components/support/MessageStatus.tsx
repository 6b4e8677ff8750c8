import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { moveMessageToDraft, removeUnsentMessage } from '../../store/supportQueue';
import { joinDetails } from '../../utils/lists';
import type { ChatMessage } from '../../utils/support/messages';
import { Column, Icon, Row, Text, TextButton, useAnnouncement, type IconName } from '../ui';

type Props = { message: ChatMessage };
type StatusLineProps = { icon?: IconName; text: string };
type RefusalProps = { message: Extract<ChatMessage, { status: 'refused' }> };

export function MessageStatus({ message }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const time = formatDate(message.sentAt, 'time');

  if (message.from === 'staff') {
    return <StatusLine text={time} />;
  }
  switch (message.status) {
    case 'sent':
      return <StatusLine icon="checkmark" text={joinDetails(t('support.sent'), time)} />;
    case 'queued':
      return (
        <StatusLine
          icon="time-outline"
          text={t(isOnline ? 'support.queued' : 'support.queuedOffline')}
        />
      );
    case 'refused':
      return <Refusal message={message} />;
  }
}

function StatusLine({ icon, text }: StatusLineProps): ReactNode {
  return (
    <Row gap="xs">
      {icon && <Icon name={icon} size={14} color="textSecondary" />}
      <Text variant="small" weight="medium" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}

function Refusal({ message }: RefusalProps): ReactNode {
  const { t } = useTranslation();
  const { errorCode } = message;
  const reason = t(errorCode === 'not_found' ? 'support.bookingNotFound' : `errors.${errorCode}`);
  const text = t('support.refused', { reason });
  useAnnouncement(text);

  return (
    <Column align="flex-end">
      <Text role="alert" variant="caption" color="accent" align="right">
        {text}
      </Text>
      <Row wrap gap="gutter" justify="flex-end">
        <TextButton label={t('support.edit')} onPress={() => moveMessageToDraft(message)} />
        <TextButton
          color="accent"
          label={t('support.remove')}
          onPress={() => removeUnsentMessage(message.id)}
        />
      </Row>
    </Column>
  );
}
