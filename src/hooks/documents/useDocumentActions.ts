import { useNavigation } from '@react-navigation/native';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getFileQueryOptions } from './useDocumentFile';
import type { BookingDocument } from '../../../api/generated';
import { getServices } from '../../services';
import type { DocumentFile } from '../../services/documentFiles';
import { queryClient } from '../../store/queryCache';
import { getToken } from '../../store/session';
import { showToast } from '../../store/toast';

function getDownloadErrorKey(): 'downloadSignedOut' | 'downloadFailed' | 'downloadOffline' {
  if (!getToken()) {
    return 'downloadSignedOut';
  }
  return onlineManager.isOnline() ? 'downloadFailed' : 'downloadOffline';
}

/** Returns the function that opens `bookingDocument`, after downloading it if necessary. */
export function useOpenDocument(bookingId: string, bookingDocument: BookingDocument): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutationKey = ['openDocument', bookingDocument.id];

  function openDocumentScreen(): void {
    navigation.navigate('Document', { bookingId, documentId: bookingDocument.id });
  }

  async function openDocument(): Promise<void> {
    const file = await queryClient.fetchQuery(getFileQueryOptions(bookingDocument));
    // The traveller may have left the booking during a slow download.
    if (!navigation.isFocused()) {
      return;
    }
    const { viewer } = getServices().documentFiles;
    if (viewer.kind === 'embedded') {
      openDocumentScreen();
    } else {
      // Without an app for the file's type, the screen explains why and offers to share it.
      await viewer.openFile(file).catch(openDocumentScreen);
    }
  }

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: openDocument,
    onError: () => showToast({ message: t(`documents.${getDownloadErrorKey()}`) }),
  });

  return () => {
    // Android refuses a second intent while the first one is open.
    if (queryClient.isMutating({ mutationKey }) === 0) {
      mutate();
    }
  };
}

export function useShareFile(): (file: DocumentFile) => void {
  const { t } = useTranslation();
  return (file) => {
    const { documentFiles } = getServices();
    documentFiles.shareFile(file).catch(() => showToast({ message: t('documents.shareFailed') }));
  };
}
