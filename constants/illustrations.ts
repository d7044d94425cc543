import type { ImageRequireSource } from 'react-native';

export const ILLUSTRATIONS = {
  wordGame: require('../assets/illustrations/word-game.png'),
  review: require('../assets/illustrations/review.png'),
  listening: require('../assets/illustrations/listening.png'),
  dictation: require('../assets/illustrations/dictation.png'),
  trophy: require('../assets/illustrations/trophy.png'),
  book: require('../assets/illustrations/book.png'),
  coin: require('../assets/illustrations/coin.png'),
  waiting: require('../assets/illustrations/waiting.png'),
  celebrate: require('../assets/illustrations/celebrate.png'),
  friend: require('../assets/illustrations/friend.png'),
  video: require('../assets/illustrations/video.png'),
  music: require('../assets/illustrations/music.png'),
  assignment: require('../assets/illustrations/assignment.png'),
  learners: require('../assets/illustrations/learners.png'),
  motivation: require('../assets/illustrations/motivation.png'),
  chat: require('../assets/illustrations/chat.png'),
  school: require('../assets/illustrations/school.png'),
} satisfies Record<string, ImageRequireSource>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export const APP_ICON: ImageRequireSource = require('../assets/icon.png');
