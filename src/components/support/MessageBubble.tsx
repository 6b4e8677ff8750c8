import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageStatus } from './MessageStatus';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { ChatMessage } from '../../utils/support/messages';
import { Column, Icon, Row, Text } from '../ui';

type Props = { message: ChatMessage; bookingLabel?: string };

export function MessageBubble({ message, bookingLabel }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFromUser = message.from === 'user';
  const color = isFromUser && message.status === 'sent' ? 'onPrimary' : 'text';

  return (
    <Column testID="support-message" gap="xs" align={isFromUser ? 'flex-end' : 'flex-start'}>
      <Column
        gap="xs"
        style={[styles.bubble, styles[message.from], isFromUser && styles[message.status]]}
      >
        {!isFromUser && (
          <Text variant="small" weight="bold" color="primary">
            {t('support.staffName')}
          </Text>
        )}
        {bookingLabel ? (
          <Row gap="xs">
            <Icon name="briefcase-outline" size={14} color={color} />
            <Text variant="small" color={color}>
              {bookingLabel}
            </Text>
          </Row>
        ) : null}
        <Text selectable color={color}>
          {message.text}
        </Text>
      </Column>
      <MessageStatus message={message} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  bubble: {
    maxWidth: isLargeText ? '94%' : '84%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  staff: {
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  user: { borderBottomRightRadius: spacing.xs },
  sent: { borderColor: colors.primary, backgroundColor: colors.primary },
  queued: { borderColor: colors.border, backgroundColor: colors.primarySurface },
  refused: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
