import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { BookingDocument } from '../../../api/generated';
import { useOpenDocument } from '../../hooks/documents/useDocumentActions';
import { useDocumentFile } from '../../hooks/documents/useDocumentFile';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme';
import { formatFileSize, getFileExtension } from '../../utils/bookings/documents';
import { joinDetails } from '../../utils/lists';
import { Icon, ListRow } from '../ui';

type Props = { bookingId: string; bookingDocument: BookingDocument };

export function DocumentRow({ bookingId, bookingDocument }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useFormatters();
  const { status } = useDocumentFile(bookingDocument);
  const openDocument = useOpenDocument(bookingId, bookingDocument);
  const { name, contentType, sizeBytes } = bookingDocument;

  const format = getFileExtension(contentType).toUpperCase();
  const size = formatFileSize(sizeBytes, language);
  const propsByStatus = {
    success: { subtitle: t('documents.availableOffline'), subtitleColor: 'success' },
    pending: {
      subtitle: joinDetails(t('documents.downloading'), format, size),
      trailing: <ActivityIndicator aria-hidden color={colors.primary} />,
    },
    error: {
      subtitle: joinDetails(t('documents.notDownloaded'), format, size),
      trailing: <Icon name="download-outline" size={22} color="primary" />,
    },
  } as const;

  return (
    <ListRow
      icon={contentType.startsWith('image/') ? 'image-outline' : 'document-text-outline'}
      title={name}
      onPress={openDocument}
      {...propsByStatus[status]}
    />
  );
}
