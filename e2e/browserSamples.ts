/** Pages in dev/public/samples, relative to the preview's origin. */
export const VIDEO_PAGE_PATH = '/samples/video.html'
export const AUDIO_PAGE_PATH = '/samples/audio.html'
export const ARTICLE_PAGE_PATH = '/samples/article.html'

export const VIDEO_PAGE_TITLE = 'Matrices, drawn step by step'
