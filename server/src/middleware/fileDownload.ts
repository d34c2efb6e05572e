import type { Response } from 'express';

import { createMediaNotFoundError, type MediaFile } from '../services/mediaDownloads.js';

const SEND_OPTIONS = {
  cacheControl: false,
  // The configured media directory may lie below a name that starts with a dot.
  dotfiles: 'allow',
  // Four times the default, which cuts the system calls of a large download.
  highWaterMark: 256 * 1024,
} as const;

type SendError = Error & { status?: number; code?: string; syscall?: string };

/** RFC 8187 allows fewer literal characters than encodeURIComponent leaves. */
function encodeHeaderValue(text: string): string {
  return encodeURIComponent(text).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
}

/** Answers GET, HEAD and Range requests. */
export async function sendMediaFile(response: Response, file: MediaFile): Promise<void> {
  const headers: Record<string, string> = {
    'Content-Type': file.mime,
    'Cache-Control': 'private, no-store',
  };
  if (file.documentName) {
    headers['Content-Disposition'] =
      `inline; filename*=UTF-8''${encodeHeaderValue(file.documentName)}`;
  }

  const error = await new Promise<SendError | undefined>((resolve) => {
    response.sendFile(file.filePath, { ...SEND_OPTIONS, headers }, resolve);
  });
  // A player closes its connection whenever it seeks.
  if (!error || error.code === 'ECONNABORTED' || error.syscall === 'write') return;
  if (error.status === 404) throw createMediaNotFoundError();
  if (error.status !== 412 && error.status !== 416) throw error;
  response.status(error.status).end();
}
