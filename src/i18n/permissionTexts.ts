import { defineMessages } from './defineMessages';

/** The reasons in iOS's permission prompts, by Info.plist key. Android words its own prompts. */
export const PERMISSION_TEXTS = defineMessages({
  en: {
    NSCameraUsageDescription:
      'Sayso uses the camera to take photos and videos for your Posts and Boards, and to scan QR codes.',
    NSMicrophoneUsageDescription: 'Sayso uses the microphone to record sound with your videos.',
    NSPhotoLibraryUsageDescription:
      'Sayso uses the photos and videos you choose for your Posts, Boards and profile picture.',
  },
  zh: {
    NSCameraUsageDescription:
      'Sayso 需要使用相机，为你的帖子和看板拍摄照片、视频，以及扫描二维码。',
    NSMicrophoneUsageDescription: 'Sayso 需要使用麦克风，在拍摄视频时录制声音。',
    NSPhotoLibraryUsageDescription: 'Sayso 需要读取你选择的照片和视频，用于帖子、看板和头像。',
  },
});
