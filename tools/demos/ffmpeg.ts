import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { FRAMES_PER_SECOND } from './pose/timeline';

export const ENCODER_OPTIONS = {
  loop: [
    '-vf scale=out_color_matrix=bt709:flags=accurate_rnd+full_chroma_int,format=yuv420p',
    // The sRGB transfer tag makes a player show the same colours as the poster.
    '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv',
    '-c:v libx264 -profile:v high -level 3.1 -preset slow -crf 29 -aq-mode 3 -bf 5',
    '-an -movflags +faststart',
  ].join(' '),
  poster: '-c:v libwebp -pix_fmt bgra -quality 78 -compression_level 5',
};

async function runFfmpeg(pngs: Buffer[], outputOptions: string, outputPath: string): Promise<void> {
  const inputOptions = `-y -loglevel error -threads 1 -f image2pipe -framerate ${FRAMES_PER_SECOND} -i -`;
  const options = `${inputOptions} -threads 1 ${outputOptions}`.split(' ');
  const result = promisify(execFile)('ffmpeg', [...options, outputPath]);
  result.child.stdin?.end(Buffer.concat(pngs));
  await result;
}

export const encodeLoop = (pngs: Buffer[], outputPath: string) =>
  runFfmpeg(pngs, ENCODER_OPTIONS.loop, outputPath);

export const encodePoster = (pngs: Buffer[], outputPath: string) =>
  runFfmpeg(pngs, ENCODER_OPTIONS.poster, outputPath);
