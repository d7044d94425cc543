/** Files in `dev/media`, by their path in the media store. */
export const SAMPLE = {
  video: 'sample/lesson-1.mp4',
  speech: 'sample/dictation-a1-1.m4a',
  music: 'sample/music-1.m4a',
};
