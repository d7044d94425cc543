/** Files in `dev/media`, by their path in the media store. */
export const SAMPLE = {
  video: 'sample/lesson-greetings.mp4',
  picture: 'sample/picture-tea.webp',
  speech: 'sample/dictation-a1-1.m4a',
  music: 'sample/music-morning-ferry.m4a',
};
