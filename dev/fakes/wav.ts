const HEADER_SIZE_BYTES = 44
const FORMAT_CHUNK_SIZE_BYTES = 16
const PCM_FORMAT = 1
const CHANNEL_COUNT = 1
const SAMPLE_SIZE_BYTES = 2
const MAX_SAMPLE_VALUE = 0x7fff

/** Encodes consecutive blocks of mono samples in [-1, 1] as a 16-bit WAV file. */
export function encodeWav(blocks: Float32Array[], sampleRateHz: number): Blob {
  const data = new Blob(
    blocks.map(
      (block) =>
        new Int16Array(
          block.map(
            (sample) => Math.max(-1, Math.min(sample, 1)) * MAX_SAMPLE_VALUE
          )
        )
    )
  )
  return new Blob(
    [
      'RIFF',
      Uint32Array.of(HEADER_SIZE_BYTES - 8 + data.size),
      'WAVEfmt ',
      Uint32Array.of(FORMAT_CHUNK_SIZE_BYTES),
      Uint16Array.of(PCM_FORMAT, CHANNEL_COUNT),
      Uint32Array.of(sampleRateHz, sampleRateHz * SAMPLE_SIZE_BYTES),
      Uint16Array.of(SAMPLE_SIZE_BYTES, SAMPLE_SIZE_BYTES * 8),
      'data',
      Uint32Array.of(data.size),
      data,
    ],
    { type: 'audio/wav' }
  )
}
