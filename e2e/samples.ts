/** Files in dev/public/samples, relative to the preview's origin. */
export const EPISODE_PATH = '/samples/episode.mp3'
export const LECTURE_PATH = '/samples/lecture.mp4'
