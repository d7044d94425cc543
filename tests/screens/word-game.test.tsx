import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { getAvailableVoicesAsync } from 'expo-speech';

import { aMusicTrack, aSentence, freshId, SAMPLE } from '../support';
import { aLearnerWithSentences } from '../support/coursebook';
import { audio, finishSpeaking, press, renderApp, speak } from '../support/phone';

async function choose(name: string) {
  await press(new RegExp(name), 'radio');
}

async function play(words: string[]) {
  for (const word of words) {
    fireEvent.press(await screen.findByLabelText(word));
    fireEvent.press(await screen.findByLabelText('Next'));
  }
}

async function openGame() {
  await press(/Page 1/);
  await screen.findAllByRole('radio');
}

function optionsShown() {
  return screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
}

async function aRoundInPlay(sentenceFields = {}) {
  const learner = await aLearnerWithSentences(sentenceFields);
  const track = await aMusicTrack(learner.teacher, { title: freshId() });
  const app = await renderApp({ as: learner });
  await openGame();
  return { app, learner, track };
}

async function aRoundWithMusic() {
  const round = await aRoundInPlay();
  await press('Music');
  await choose(round.track.title);
  await screen.findByText('Playing');
  fireEvent(screen.getByText('Music off'), 'requestClose');
  return { ...round, player: audio.playing()[0] };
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

describe('music', () => {
  test('with music off, the game leaves the phone’s audio alone', async () => {
    await aRoundInPlay();

    await play(['tea']);

    expect(audio.players).toHaveLength(0);
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });

  test('one track loops across questions', async () => {
    const { player } = await aRoundWithMusic();

    await play(['tea']);
    player.finish();

    expect(audio.playing().map(({ id }) => id)).toEqual([player.id]);
  });

  test('the track dips while a sentence is spoken', async () => {
    const { player } = await aRoundWithMusic();
    const { volume } = player;
    await choose('tea');

    await press('Hear the sentence');
    await waitFor(() => expect(speak).toHaveBeenCalled());
    expect(player.volume).toBeLessThan(volume);

    finishSpeaking();
    await waitFor(() => expect(player.volume).toBe(volume));
  });

  test('the track is silent while the app is in the background', async () => {
    const { app, player } = await aRoundWithMusic();

    await app.background();
    expect(player.playing).toBe(false);

    await app.foreground();
    expect(player.playing).toBe(true);
  });

  test('leaving the game releases the player', async () => {
    await aRoundWithMusic();

    await press('Close');

    await waitFor(() => expect(audio.players).toHaveLength(0));
  });

  test('the chosen track plays again after a restart with no signal', async () => {
    const { app } = await aRoundWithMusic();
    await app.goOffline();
    await app.restart();

    await openGame();

    await waitFor(() => expect(audio.playing()).toHaveLength(1));
  });

  test('a failed track offers a retry', async () => {
    const { player } = await aRoundWithMusic();
    player.fail();

    await press('Music');
    await choose("Couldn't load, retry");

    await waitFor(() => expect(audio.playing()).toHaveLength(1));
  });
});
