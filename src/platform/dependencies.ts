import type { ApisauceConfig } from 'apisauce';
import type { ComponentType } from 'react';

export type AppConfig = {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  contactEmail: string;
};

export type TokenStorage = {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

export type DateTimePickerProps = {
  value: Date;
  onChange(value: Date): void;
  /** The bounds are hints: Android applies them to the day only, so validate the result. */
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  /** BCP 47 tag, such as `en` or `zh-Hans`. */
  locale: string;
  colorScheme: 'light' | 'dark';
  colors: { accent: string; control: string; foreground: string };
};

/** A temporary local file. Pass it to `DraftFiles.saveFile` to keep it. */
export type PickedFile = {
  uri: string;
  name: string;
  bytes: number;
  mime?: string;
  width?: number;
  height?: number;
  durationSec?: number;
};

export type PickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' }
  | { status: 'permission-denied' };

/** Every method rejects when the system cannot read the file. None checks the upload limits. */
export type MediaPicker = {
  pickPhotos(maxCount: number): Promise<PickResult>;
  pickVideos(maxCount: number): Promise<PickResult>;
  /** Gives one file. */
  pickPdf(): Promise<PickResult>;
  /** Gives one photo, which the user has cropped to a square. */
  pickAvatar(): Promise<PickResult>;
  /** Takes the result of expo-camera's `takePictureAsync`. */
  prepareCapturedPhoto(photo: { uri: string; width: number; height: number }): Promise<PickedFile>;
  /** Takes the URI from expo-camera's `recordAsync` and the duration that the caller measured. */
  prepareCapturedVideo(video: { uri: string; durationSec: number }): Promise<PickedFile>;
};

/** Store paths, never URIs: iOS moves the document directory on an app update. */
export type DraftFiles = {
  /** Moves the file into the document directory and returns its path. `file.uri` stops working. */
  saveFile(file: Pick<PickedFile, 'uri' | 'name'>): Promise<string>;
  getUri(path: string): string;
  hasFile(path: string): boolean;
  /** Does nothing when the file is absent. */
  deleteFile(path: string): Promise<void>;
  listPaths(): string[];
};

export type UploadRequest = {
  url: string;
  uri: string;
  fileName: string;
  headers: Record<string, string>;
  /** `totalBytes` includes the multipart framing. */
  onProgress?(progress: { bytesSent: number; totalBytes: number }): void;
  signal?: AbortSignal;
};

export type UploadResponse = { status: number; body: string };

export type PdfSource = {
  /** Groups downloads for `deleteItemPdfs`. Any constant will do for a draft's file. */
  itemId: string;
  /** An absolute media URL, or the URI of a draft file. */
  url: string;
  name: string;
};

export type PdfViewer = {
  /** May stay pending until the viewer closes. Rejects when the download fails. */
  openPdf(source: PdfSource): Promise<void>;
  deleteItemPdfs(itemId: string): Promise<void>;
  deleteAllPdfs(): Promise<void>;
};

/** Resolves to a Google ID token, or to null when the user cancels. Rejects on any failure. */
export type GoogleSignIn = () => Promise<string | null>;

/** What the app needs from the device and cannot get from a browser or a test runner. */
export type Dependencies = {
  config: AppConfig;
  /** Carries API requests. Screen tests pass the in-memory fake server. */
  httpAdapter: NonNullable<ApisauceConfig['adapter']>;
  tokenStorage: TokenStorage;
  /** Opens the system share sheet. */
  shareText(message: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** An inline control that shows and edits a date and a time. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  mediaPicker: MediaPicker;
  draftFiles: DraftFiles;
  /**
   * Posts the file as the multipart field `file`. Resolves on any HTTP status, and rejects on a
   * network failure or when `signal` aborts.
   */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
  pdfViewer: PdfViewer;
  /** Null when no Google client id is configured for this platform. */
  googleSignIn: GoogleSignIn | null;
  /** Sends a crash report that holds the error's type and stack, but not its message. */
  reportError(error: unknown): void;
};
