import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';

import { pdfViewer } from '@/platform/pdfViewer';

import { clearDeviceFiles, listCacheDirectory } from './deviceFiles';
import { testOn } from './testOn';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const PDF = { itemId: 'cabin', url: 'https://api.example.com/media/1/map.pdf', name: 'map.pdf' };

beforeEach(clearDeviceFiles);

testOn('ios', 'shows a published PDF in the system web view', async () => {
  await pdfViewer.openPdf(PDF);

  expect(openBrowserAsync).toHaveBeenCalledWith('https://api.example.com/media/1/map.pdf');
});

testOn('ios', 'hands a draft PDF to the share sheet', async () => {
  await pdfViewer.openPdf({ ...PDF, url: 'file:///mock/document/map.pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/document/map.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

testOn('android', 'lets the system viewer read the download through a content URI', async () => {
  jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValueOnce('content://sayso/map.pdf');

  await pdfViewer.openPdf(PDF);

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://sayso/map.pdf',
    type: 'application/pdf',
    flags: 1,
  });
});

testOn('android', 'offers the share sheet when no app views PDFs', async () => {
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));

  await pdfViewer.openPdf(PDF);

  expect(jest.mocked(shareAsync).mock.calls[0][0]).toBe('file:///mock/cache/pdfs/cabin/map.pdf');
});

testOn('android', 'rejects when the download fails', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('status 404'));

  await expect(pdfViewer.openPdf(PDF)).rejects.toThrow('status 404');
});

testOn('android', "deletes one item's PDFs and keeps another's", async () => {
  await pdfViewer.openPdf(PDF);
  await pdfViewer.openPdf({ ...PDF, itemId: 'lesson' });

  await pdfViewer.deleteItemPdfs('cabin');

  expect(listCacheDirectory('pdfs')).toEqual(['lesson']);
});

test('keeps no PDF after deleting all', async () => {
  await pdfViewer.openPdf(PDF);

  await pdfViewer.deleteAllPdfs();

  expect(listCacheDirectory('pdfs')).toEqual([]);
});
