import { CanvasSource, type Output } from 'mediabunny';
import type { MediaFile } from '../device/standInMediaPicker';
import { generateSampleSong } from '../media/sampleSong';
import { encodeWav } from '../media/wav';
import { encodeAac } from './encodeAac';

const SONG_DURATION_MS = 180_000;
const VIDEO_DURATION_SECONDS = 30;
const VIDEO_WIDTH = 320;
const VIDEO_HEIGHT = 180;
const VIDEO_BITRATE_BPS = 100_000;
const VIDEO_AUDIO_BITRATE_KBPS = 192;

/** One frame a second, each showing its time. */
function addClockTrack(output: Output): () => Promise<void> {
  const canvas = new OffscreenCanvas(VIDEO_WIDTH, VIDEO_HEIGHT);
  const context = canvas.getContext('2d', { alpha: false })!;
  const source = new CanvasSource(canvas, {
    codec: 'vp9',
    bitrate: VIDEO_BITRATE_BPS,
  });
  output.addVideoTrack(source);
  context.fillStyle = 'white';
  context.font = '60px serif';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  return async () => {
    for (let second = 0; second < VIDEO_DURATION_SECONDS; second++) {
      context.clearRect(0, 0, VIDEO_WIDTH, VIDEO_HEIGHT);
      context.fillText(`${second} s`, VIDEO_WIDTH / 2, VIDEO_HEIGHT / 2);
      await source.add(second, 1);
    }
    source.close();
  };
}

export function createSampleSong(
  title = 'Sample song',
  durationMs = SONG_DURATION_MS,
): MediaFile {
  return {
    name: `${title}.wav`,
    byteCount: null,
    readBytes: async () => encodeWav(generateSampleSong(durationMs)),
  };
}

export function createSampleVideo(): MediaFile {
  return {
    name: 'Sample video.mp4',
    byteCount: null,
    readBytes: () =>
      encodeAac(
        generateSampleSong(1000 * VIDEO_DURATION_SECONDS),
        VIDEO_AUDIO_BITRATE_KBPS,
        async () => {},
        addClockTrack,
      ),
  };
}
