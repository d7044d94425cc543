import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';

import { audio, finishSpeaking, press, speak } from '../support/phone';
import { aRoundInPlay, choose, openGame, play } from './wordGameSteps';

async function aRoundWithMusic() {
  const round = await aRoundInPlay();
  await press('Music');
  await choose(round.track.title);
  await screen.findByText('Playing');
  fireEvent(screen.getByText('Music off'), 'requestClose');
  return { ...round, player: audio.playing()[0] };
}

beforeEach(() => {
  jest.clearAllMocks();
});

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
