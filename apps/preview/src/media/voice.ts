const SAMPLE_RATE_HZ = 8000;
const SAMPLE_SIZE_BYTES = 2;
const HEADER_SIZE_BYTES = 44;
const PEAK_AMPLITUDE = 8000;

/** Returns a loudness from 0 to 1 that rises and falls like syllables within phrases. */
export function getVoiceLevel(timeS: number): number {
  return Math.abs(Math.sin(timeS * 7.3)) * (0.55 + 0.35 * Math.sin(timeS * 1.7));
}

/** Returns a hum that follows `getVoiceLevel`, as 16-bit mono PCM. */
export function createVoiceWav(durationS: number): File {
  const samples = Int16Array.from({ length: Math.ceil(durationS * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * 190 * timeS + 70 * Math.sin(timeS * 2.6);
    return PEAK_AMPLITUDE * getVoiceLevel(timeS) * (Math.sin(phase) + Math.sin(2 * phase) / 2);
  });
  const header = [
    'RIFF',
    Uint32Array.of(HEADER_SIZE_BYTES - 8 + samples.byteLength),
    'WAVEfmt ',
    Uint32Array.of(16), // Size of the format chunk.
    Uint16Array.of(1, 1), // PCM, one channel.
    Uint32Array.of(SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * SAMPLE_SIZE_BYTES),
    Uint16Array.of(SAMPLE_SIZE_BYTES, SAMPLE_SIZE_BYTES * 8),
    'data',
    Uint32Array.of(samples.byteLength),
  ];
  return new File([...header, samples], 'recording.wav', { type: 'audio/wav' });
}
