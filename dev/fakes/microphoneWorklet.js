/* global AudioWorkletProcessor, registerProcessor, sampleRate */

const BLOCK_DURATION_SEC = 0.1

/** Posts the input's first channel to the main thread in blocks of about `BLOCK_DURATION_SEC`. */
class MicrophoneProcessor extends AudioWorkletProcessor {
  samples = []

  process([[channel = []]]) {
    this.samples.push(...channel)
    if (this.samples.length >= sampleRate * BLOCK_DURATION_SEC) {
      this.port.postMessage(new Float32Array(this.samples))
      this.samples = []
    }
    return true
  }
}

registerProcessor('microphone', MicrophoneProcessor)
