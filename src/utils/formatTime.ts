/** Formats `timeSec` as m:ss, or as h:mm:ss from one hour, rounding down. */
export function formatTime(timeSec: number): string {
  const hours = Math.floor(timeSec / 3600)
  const minutes = Math.floor(timeSec / 60) % 60
  const seconds = padNumber(Math.floor(timeSec) % 60)
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${seconds}`
    : `${minutes}:${seconds}`
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0')
}
