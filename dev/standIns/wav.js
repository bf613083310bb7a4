const SAMPLE_RATE_HZ = 8000;
const TONE_FREQUENCY_HZ = 440;

/** Returns a sine tone as an 8-bit mono WAV file. */
export function createToneFile(durationSec) {
  const samples = Uint8Array.from(
    { length: Math.ceil(durationSec * SAMPLE_RATE_HZ) },
    (_, index) => 128 + 16 * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE_HZ),
  );
  const riffHeader = ['RIFF', Uint32Array.of(36 + samples.length), 'WAVE'];
  const formatChunk = [
    'fmt ',
    Uint32Array.of(16), // chunk size
    Uint16Array.of(1, 1), // PCM, channel count
    Uint32Array.of(SAMPLE_RATE_HZ, SAMPLE_RATE_HZ), // sample rate, byte rate
    Uint16Array.of(1, 8), // block alignment, bits per sample
  ];
  const dataChunk = ['data', Uint32Array.of(samples.length), samples];
  return new File([...riffHeader, ...formatChunk, ...dataChunk], 'voice.wav', {
    type: 'audio/wav',
  });
}
