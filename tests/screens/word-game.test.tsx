import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAvailableVoicesAsync } from 'expo-speech';

import { aSentence, SAMPLE } from '../support';
import { aLearnerWithSentences } from '../support/coursebook';
import { press, renderApp, speak } from '../support/phone';
import { aRoundInPlay, choose, openGame, play } from './wordGameSteps';

function optionsShown() {
  return screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
}

/** Puts back the round as it was stored just before its answer went to the outbox. */
async function loseLastWriteOfRound() {
  const writes = AsyncStorage.multiSet.mock.calls.flatMap(([entries]) => entries);
  await AsyncStorage.multiSet([writes.filter(([key]) => key.includes('wordGame/rounds')).at(-2)]);
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('a round', () => {
  test('a wrong answer is marked beside the right one, which fills the gap', async () => {
    await aRoundInPlay();

    await choose('rain');

    expect(await screen.findByLabelText('rain, Wrong')).toBeOnTheScreen();
    expect(screen.getByLabelText('tea, Correct')).toBeOnTheScreen();
    expect(screen.getByText(/^I drink tea every/)).toBeOnTheScreen();
  });

  test('a double tap answers once', async () => {
    const { app } = await aRoundInPlay();
    await app.goOffline();

    fireEvent.press(screen.getByLabelText('tea'));
    fireEvent.press(screen.getByLabelText('tea'));
    await press('Next');

    expect(screen.getByLabelText('0 coins, +10 pending')).toBeOnTheScreen();
  });

  test('a word missed offline can be cleared offline, straight from the summary', async () => {
    const { app } = await aRoundInPlay();
    await app.goOffline();
    await play(['rain', ...Array(9).fill('tea')]);

    await press('Review these now');
    await play(['tea', 'tea']);

    expect(await screen.findByText('You have cleared every word')).toBeOnTheScreen();
  });

  test('a miss is listed even if the signal went before the list first arrived', async () => {
    const { app } = await aRoundInPlay();
    await app.goOffline();
    await play(['rain']);
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.includes('mirror/wrongWords')));

    await app.restart();

    expect(await screen.findByText('1 word to review')).toBeOnTheScreen();
  });

  test('playing again starts a new round with its lifelines back', async () => {
    const { app } = await aRoundInPlay();
    await app.goOffline();
    await press('Phone a friend');
    await play(Array(10).fill('tea'));

    await press('Play again');
    await press('Phone a friend');

    expect(await screen.findByText(/^I think/)).toBeOnTheScreen();
  });

  test('a new page from the teacher applies to the next round', async () => {
    const learner = await aLearnerWithSentences({ page: 2 });
    await aSentence(learner.schoolClass, { page: 1 });
    await renderApp({ as: learner });
    await screen.findByText('No questions yet for your page');

    await learner.teacher.call('setPageAndLevel', {
      classId: learner.classId,
      learnerId: null,
      currentPage: 2,
      level: null,
    });
    await press(/Page 2/);

    expect(await screen.findByText('Question 1 of 10')).toBeOnTheScreen();
  });

  test('a picture that will not open leaves the meaning', async () => {
    await aRoundInPlay({ imageUrl: SAMPLE.picture });

    fireEvent(await screen.findByLabelText('Picture of the sentence'), 'error', {
      nativeEvent: {},
    });

    await waitFor(() =>
      expect(screen.queryByLabelText('Picture of the sentence')).not.toBeOnTheScreen(),
    );
    expect(screen.getByText('Her sabah çay içerim.')).toBeOnTheScreen();
  });

  test('a round that starts offline has its pictures', async () => {
    const app = await renderApp({ as: await aLearnerWithSentences({ imageUrl: SAMPLE.picture }) });
    await waitFor(async () => expect(await app.mediaCache.find(SAMPLE.picture)).not.toBeNull());
    await app.goOffline();
    await app.restart();

    await openGame();

    expect(await screen.findByLabelText('Picture of the sentence')).toBeOnTheScreen();
  });

  test('a sentence is not read aloud on a phone with no English voice', async () => {
    getAvailableVoicesAsync.mockResolvedValueOnce([{ identifier: 'turkish', language: 'tr-TR' }]);
    await aRoundInPlay();
    await choose('tea');

    await press('Hear the sentence');

    expect(await screen.findByText(/no English voice/)).toBeOnTheScreen();
    expect(speak).not.toHaveBeenCalled();
  });
});

describe('after the app is killed', () => {
  test('the round resumes with its question, option order and lifeline results', async () => {
    const { app } = await aRoundInPlay();
    await play(['tea']);
    await press('Ask the audience');
    await press('Phone a friend');
    const advice = (await screen.findByText(/^I think/)).props.children;
    const sentence = screen.getByText(/^I drink/).props['aria-label'];
    const options = optionsShown();

    await app.restart();
    await openGame();

    expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
    expect(screen.getByLabelText(sentence)).toBeOnTheScreen();
    expect(screen.getByText(advice)).toBeOnTheScreen();
    expect(optionsShown()).toEqual(options);
  });

  test('an answer that waits in the outbox is pending once', async () => {
    const { app } = await aRoundInPlay();
    await app.goOffline();
    await choose('tea');
    await screen.findByLabelText('Next');
    await loseLastWriteOfRound();

    await app.restart();
    await openGame();

    expect(await screen.findByLabelText('tea, Correct')).toBeDisabled();
    expect(screen.getByLabelText('0 coins, +10 pending')).toBeOnTheScreen();
  });

  test('an answer that was already paid is not pending again', async () => {
    const { app } = await aRoundInPlay();
    await choose('tea');
    await screen.findByLabelText('10 coins');
    await app.goOffline();
    await loseLastWriteOfRound();

    await app.restart();
    await openGame();

    expect(await screen.findByLabelText('tea, Correct')).toBeDisabled();
    expect(screen.getByLabelText('10 coins')).toBeOnTheScreen();
  });
});
