import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import type { DocumentFile, DocumentViewer, FileViewProps } from '../documentFiles';

const ACTION_VIEW = 'android.intent.action.VIEW';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function openFile({ uri, contentType }: DocumentFile): Promise<void> {
  // Another app can read a content:// URI, and only with the grant.
  await startActivityAsync(ACTION_VIEW, {
    data: new File(uri).contentUri,
    type: contentType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

function FileView({ file, onError }: FileViewProps): ReactNode {
  // The default whitelist passes a file:// URL to Linking instead of loading it.
  return <WebView source={{ uri: file.uri }} originWhitelist={['file://*']} onError={onError} />;
}

// Android's WebView cannot display a PDF.
export const documentViewer: DocumentViewer =
  Platform.OS === 'android' ? { kind: 'external', openFile } : { kind: 'embedded', FileView };
