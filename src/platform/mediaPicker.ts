import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { MediaPicker, PickedFile, PickResult } from './dependencies';
import { preparePhoto } from './preparePhoto';

type Asset = ImagePicker.ImagePickerAsset;

// With these, both systems copy the original bytes, so animation and transparency survive.
const ORIGINAL_FILE_OPTIONS: ImagePicker.ImagePickerOptions = {
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  shouldDownloadFromNetwork: true,
};

async function hasLibraryAccess(): Promise<boolean> {
  // Android's photo picker needs no permission. iOS needs one to copy a video without rendering it.
  if (Platform.OS === 'android') return true;
  return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
}

async function pickFromLibrary(
  options: ImagePicker.ImagePickerOptions,
  prepareAsset: (asset: Asset) => Promise<PickedFile>,
): Promise<PickResult> {
  if (!(await hasLibraryAccess())) return { status: 'permission-denied' };
  const result = await ImagePicker.launchImageLibraryAsync({
    ...ORIGINAL_FILE_OPTIONS,
    ...options,
  });
  if (result.canceled) return { status: 'cancelled' };

  // Sequential, because several decoded photos at once can exhaust the memory.
  const files: PickedFile[] = [];
  for (const asset of result.assets) files.push(await prepareAsset(asset));
  return { status: 'picked', files };
}

function getSelectionOptions(maxCount: number): ImagePicker.ImagePickerOptions {
  return {
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  };
}

function describeAsset(asset: Asset): PickedFile & { width: number; height: number } {
  const file = new File(asset.uri);
  return {
    uri: asset.uri,
    name: asset.fileName ?? file.name,
    bytes: file.size,
    mime: asset.mimeType ?? file.type,
    width: asset.width,
    height: asset.height,
  };
}

function preparePhotoAsset(asset: Asset): Promise<PickedFile> {
  return preparePhoto(describeAsset(asset));
}

async function prepareVideoAsset(asset: Asset): Promise<PickedFile> {
  const durationSec = asset.duration ? asset.duration / 1000 : undefined;
  return { ...describeAsset(asset), durationSec };
}

export const mediaPicker: MediaPicker = {
  pickPhotos: (maxCount) =>
    pickFromLibrary({ mediaTypes: 'images', ...getSelectionOptions(maxCount) }, preparePhotoAsset),

  pickVideos: (maxCount) =>
    pickFromLibrary({ mediaTypes: 'videos', ...getSelectionOptions(maxCount) }, prepareVideoAsset),

  pickAvatar: () =>
    pickFromLibrary(
      { mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] },
      preparePhotoAsset,
    ),

  async pickPdf() {
    const result = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: true });
    if (result.canceled) return { status: 'cancelled' };
    const files = result.assets.map(({ uri, name, mimeType }) => ({
      uri,
      name,
      bytes: new File(uri).size,
      mime: mimeType,
    }));
    return { status: 'picked', files };
  },

  prepareCapturedPhoto: ({ uri, width, height }) =>
    preparePhoto({ uri, width, height, name: 'photo.jpg', mime: 'image/jpeg' }),

  async prepareCapturedVideo({ uri, durationSec }) {
    const file = new File(uri);
    return { uri, name: `video${file.extension}`, bytes: file.size, mime: file.type, durationSec };
  },
};
