import workletUrl from './microphoneWorklet.js?url&no-inline'

type Microphone = {
  sampleRateHz: number
  /** Calls `listener` about 10 times a second with the latest mono samples. */
  setBlockListener(listener: (block: Float32Array) => void): void
  close(): Promise<void>
}

export async function openMicrophone(
  onError: (error: Error) => void
): Promise<Microphone> {
  const context = new AudioContext()
  let stream: MediaStream
  try {
    await context.audioWorklet.addModule(workletUrl)
    stream = await navigator.mediaDevices.getUserMedia({ audio: true })
  } catch (error) {
    await context.close()
    throw error
  }

  const track = stream.getAudioTracks()[0]!
  track.onended = () => onError(new Error('The microphone track ended'))
  const worklet = new AudioWorkletNode(context, 'microphone', {
    numberOfOutputs: 0,
  })
  context.createMediaStreamSource(stream).connect(worklet)

  return {
    sampleRateHz: context.sampleRate,
    setBlockListener(listener) {
      worklet.port.onmessage = (event) => listener(event.data)
    },
    close() {
      worklet.port.onmessage = null
      track.stop()
      return context.close()
    },
  }
}
