import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { PdfSource, PdfViewer } from './dependencies';
import { deleteDirectory, ensureDirectory } from './directories';
import { replaceExtension, toSafeFileName } from './fileNames';

const ROOT_DIRECTORY_NAME = 'pdfs';
const PDF_MIME = 'application/pdf';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

function getItemDirectory(itemId: string): Directory {
  return new Directory(Paths.cache, ROOT_DIRECTORY_NAME, itemId);
}

function isLocalFile({ url }: PdfSource): boolean {
  return url.startsWith('file:');
}

function sharePdf(uri: string): Promise<void> {
  return shareAsync(uri, { mimeType: PDF_MIME, UTI: 'com.adobe.pdf' });
}

function downloadPdf({ itemId, url, name }: PdfSource): Promise<File> {
  const directory = ensureDirectory(getItemDirectory(itemId));
  const destination = new File(directory, toSafeFileName(replaceExtension(name, 'pdf')));
  return File.downloadFileAsync(url, destination, { idempotent: true });
}

async function openOnIos(source: PdfSource): Promise<void> {
  // The system's web view renders a PDF while it loads, but accepts only HTTP URLs.
  if (isLocalFile(source)) await sharePdf(source.url);
  else await openBrowserAsync(source.url);
}

async function openOnAndroid(source: PdfSource): Promise<void> {
  // A browser would save the PDF to Downloads, where the app cannot delete it at expiry.
  const file = isLocalFile(source) ? new File(source.url) : await downloadPdf(source);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: PDF_MIME,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app views PDFs.
    await sharePdf(file.uri);
  }
}

export const pdfViewer: PdfViewer = {
  openPdf: (source) => (Platform.OS === 'ios' ? openOnIos(source) : openOnAndroid(source)),

  async deleteItemPdfs(itemId) {
    deleteDirectory(getItemDirectory(itemId));
  },

  async deleteAllPdfs() {
    deleteDirectory(new Directory(Paths.cache, ROOT_DIRECTORY_NAME));
  },
};
