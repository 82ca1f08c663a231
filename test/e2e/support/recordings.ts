import { Buffer } from 'node:buffer';

const SAMPLE_RATE = 8000;
const HEADER_BYTE_COUNT = 44;
const SILENT_SAMPLE = 128;

/** Returns a silent WAV file in 8-bit mono PCM. */
function createWavFile(durationSeconds) {
  const sampleCount = durationSeconds * SAMPLE_RATE;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + sampleCount, SILENT_SAMPLE);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE, 28); // Bytes per second
  file.writeUInt16LE(1, 32); // Bytes per frame
  file.writeUInt16LE(8, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(sampleCount, 40);
  return file;
}

/** Serves a generated file as the recording `fileName` until the page reloads. */
export async function serveRecording(page, fileName, durationSeconds) {
  const url = `/recordings/${fileName}.wav`;
  await page.route(url, route =>
    route.fulfill({
      body: createWavFile(durationSeconds),
      contentType: 'audio/wav',
      // Chromium seeks only in a resource that declares range support.
      headers: { 'Accept-Ranges': 'bytes' },
    }),
  );
  await page.evaluate(sources => Object.assign(window.fourleaf.audioSources, sources), {
    [fileName]: url,
  });
}

export function getAudioPosition(page) {
  return page.locator('audio').evaluate(audio => audio.currentTime);
}
