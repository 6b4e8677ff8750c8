import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDocument } from '../../../api/generated';
import { useShareFile } from '../../hooks/documents/useDocumentActions';
import { useDocumentFile } from '../../hooks/documents/useDocumentFile';
import { getServices } from '../../services';
import { QueryFallback, ScrollContent } from '../common';
import { EmptyState, IconButton, Skeleton, SkeletonBlock } from '../ui';

const PAGE_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={480} />
  </Skeleton>
);

type Props = { bookingDocument: BookingDocument };

export function DocumentContent({ bookingDocument }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useDocumentFile(bookingDocument);
  const shareFile = useShareFile();
  const [hasViewFailed, setHasViewFailed] = useState(false);
  const { viewer } = getServices().documentFiles;
  const file = query.data;

  if (file && viewer.kind === 'embedded' && !hasViewFailed) {
    return <viewer.FileView file={file} onError={() => setHasViewFailed(true)} />;
  }
  return (
    <ScrollContent>
      {file ? (
        <EmptyState
          icon="document-text"
          title={t('documents.noViewerTitle')}
          message={t('documents.noViewerMessage')}
          action={{ label: t('documents.sendToApp'), onPress: () => shareFile(file) }}
        />
      ) : (
        <QueryFallback query={query} skeleton={PAGE_SKELETON} />
      )}
    </ScrollContent>
  );
}

export function ShareDocumentButton({ bookingDocument }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: file } = useDocumentFile(bookingDocument);
  const shareFile = useShareFile();
  if (!file) {
    return null;
  }
  return (
    <IconButton icon="share-outline" label={t('documents.share')} onPress={() => shareFile(file)} />
  );
}
