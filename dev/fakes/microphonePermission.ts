import type { MicrophonePermission } from '@/services/audio'

export const microphonePermission: MicrophonePermission = {
  async getStatus() {
    const { state } = await navigator.permissions.query({ name: 'microphone' })
    return state === 'prompt' ? 'undetermined' : state
  },

  async request() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
      stream.getTracks().forEach((track) => track.stop())
      return 'granted'
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') {
        return 'denied'
      }
      throw error
    }
  },

  // A page cannot open the browser's settings.
  async openSystemSettings() {
    alert('Allow the microphone in your browser’s settings for this site.')
  },
}
