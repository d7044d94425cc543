import { fireEvent, screen } from '@testing-library/react-native';

import { aMusicTrack, freshId } from '../support';
import { aLearnerWithSentences } from '../support/coursebook';
import { press, renderApp } from '../support/phone';

export async function choose(name: string) {
  await press(new RegExp(name), 'radio');
}

export async function play(words: string[]) {
  for (const word of words) {
    fireEvent.press(await screen.findByLabelText(word));
    fireEvent.press(await screen.findByLabelText('Next'));
  }
}

export async function openGame() {
  await press(/Page 1/);
  await screen.findAllByRole('radio');
}

export async function aRoundInPlay(sentenceFields = {}) {
  const learner = await aLearnerWithSentences(sentenceFields);
  const track = await aMusicTrack(learner.teacher, { title: freshId() });
  const app = await renderApp({ as: learner });
  await openGame();
  return { app, learner, track };
}
