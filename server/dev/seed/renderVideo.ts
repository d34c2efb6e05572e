import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Output,
  WebMOutputFormat,
} from 'mediabunny';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 360;
const FRAME_RATE = 15;
const PAN_PIXELS_PER_FRAME = 3;
// A lossy WebP file without extensions is this header followed by one VP8 key frame.
const WEBP_HEADER_BYTES = 20;

/** Pans across `image`, as a silent WebM video. */
export async function renderVideo(image: Buffer, frameCount: number): Promise<Buffer> {
  const panorama = await sharp(image)
    .resize(WIDTH + frameCount * PAN_PIXELS_PER_FRAME, HEIGHT, { position: 'bottom' })
    .png()
    .toBuffer();
  const target = new BufferTarget();
  const output = new Output({ format: new WebMOutputFormat(), target });
  const source = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(source, { frameRate: FRAME_RATE });
  await output.start();

  for (let index = 0; index < frameCount; index++) {
    const webp = await sharp(panorama)
      .extract({ left: index * PAN_PIXELS_PER_FRAME, top: 0, width: WIDTH, height: HEIGHT })
      .webp({ effort: 0 })
      .toBuffer();
    const packet = new EncodedPacket(
      webp.subarray(WEBP_HEADER_BYTES),
      'key',
      index / FRAME_RATE,
      1 / FRAME_RATE,
    );
    await source.add(packet, {
      decoderConfig: { codec: 'vp8', codedWidth: WIDTH, codedHeight: HEIGHT },
    });
  }
  await output.finalize();
  return Buffer.from(target.buffer ?? new ArrayBuffer(0));
}
