import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { aClass, aDictationItem, aLearner, read, readWhere } from '../support';
import { easyToFind, rowOf } from '../support/clips';
import { audio, fill, press, renderApp } from '../support/phone';

async function openFromHome(clip) {
  await press('Practice', 'tab');
  await press(/^Dictation/);
  await press(rowOf(clip));
  await screen.findByLabelText('Type what you hear');
}

async function openClip(transcript = 'I like green tea') {
  const learner = await aLearner({ level: 'B2' });
  const clip = await aDictationItem(learner.teacher, { ...easyToFind(), level: 'B2', transcript });
  const app = await renderApp({ as: learner });
  await openFromHome(clip);
  return { app, learner, clip };
}

async function openLibrary(teacher) {
  await renderApp({ as: teacher });
  await press('Teach', 'tab');
  await press(/^Dictation/);
}

async function play() {
  await press(/^Play:/);
  await screen.findByLabelText(/^Pause:/);
  return audio.playing()[0];
}

function type(text: string) {
  fireEvent.changeText(screen.getByLabelText('Type what you hear'), text);
}

test('the keyboard neither corrects nor suggests', async () => {
  await openClip();

  expect(screen.getByLabelText('Type what you hear').props).toMatchObject({
    autoCorrect: false,
    spellCheck: false,
    autoComplete: 'off',
    keyboardType: Platform.OS === 'android' ? 'visible-password' : 'default',
  });
});

test('nothing shown or spoken before the check gives the transcript away', async () => {
  await openClip('Penguins cannot fly');

  expect(screen.queryByText(/penguins/i, { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByLabelText(/penguins/i, { includeHiddenElements: true })).toBeNull();
});

test('a clip plays with the phone on silent', async () => {
  await openClip();

  await play();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('slow play is three quarters of the speed', async () => {
  await openClip();

  await press(/Slow speed/, 'switch');

  expect((await play()).playbackRate).toBe(0.75);
});

test('pausing costs no replay', async () => {
  await openClip();
  await play();

  await press(/^Pause:/);
  await play();

  expect(screen.getByText('3 replays left')).toBeOnTheScreen();
});

test('a clip paused by leaving the app stays paused when the phone resumes it', async () => {
  const { app } = await openClip();
  const nativePlayer = await play();

  await app.background();
  await app.foreground();
  act(() => nativePlayer.play());

  expect(audio.playing()).toEqual([]);
});

test('a clip that does not load costs no play', async () => {
  const { app, clip } = await openClip();
  await waitFor(async () => expect(await app.mediaCache.find(clip.audioUrl)).not.toBeNull());
  await app.mediaStore.setTrouble({ fail: true });
  await app.mediaCache.clear();

  await press(/^Play:/);
  await screen.findByText("Couldn't load, retry");
  await app.mediaStore.setTrouble({});
  await press("Couldn't load, retry");

  await screen.findByLabelText(/^Pause:/);
  expect(await screen.findByText('3 replays left')).toBeOnTheScreen();
});

test('the typed text and the replay count survive a restart', async () => {
  const { app, clip } = await openClip();
  (await play()).finish();
  (await play()).finish();
  type('I like gr');

  await app.restart();
  await openFromHome(clip);

  expect(screen.getByLabelText('Type what you hear')).toHaveDisplayValue('I like gr');
  expect(screen.getByText('2 replays left')).toBeOnTheScreen();
});

test('text past the limit is kept, and cannot be checked', async () => {
  await openClip();

  type('a'.repeat(2001));

  expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
});

test('a screen reader is told what became of each word', async () => {
  await openClip('My brother walks to school with his friend');

  type('my broher walks to the school with friend');
  await press('Check');

  expect(await screen.findByLabelText('My: right')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^brother: wrong.*typed as b r o h e r$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('the: extra')).toBeOnTheScreen();
  expect(screen.getByLabelText('his: missing')).toBeOnTheScreen();
});

test('a missed word joins the words that the learner misses most', async () => {
  await openClip('I wrote a letter');
  type('I wrote a leter');
  await press('Check');
  await screen.findByText('75%');

  await press('Back');
  await press(/Words you miss most/);

  expect(await screen.findByText('Typed as “leter”')).toBeOnTheScreen();
});

test('a transcript with no words is refused', async () => {
  await openLibrary((await aClass()).teacher);
  await press('New clip');

  await fill('Transcript', '… ?!');
  await press('Save');

  expect(await screen.findByText('Write at least one word.')).toBeOnTheScreen();
});

test('a clip cannot be saved in the middle of its recording', async () => {
  await openLibrary((await aClass()).teacher);
  await press('New clip');

  await press('Record: Audio');

  await waitFor(() => expect(screen.getByLabelText('Save')).toBeDisabled());
});

test('a suggested wording is saved with the clip', async () => {
  const { teacher } = await aClass();
  await aDictationItem(teacher, { transcript: 'I have 2 cats' });
  await openLibrary(teacher);
  await press(/I have 2 cats/);
  await press('Edit');

  await press('Accept: I have two cats');
  await press('Save');

  await screen.findByText('Saved');
  expect(await readWhere('dictationItems', 'ownerId', teacher.id)).toMatchObject([
    { transcript: 'I have 2 cats', otherWordings: ['I have two cats'] },
  ]);
});

test('a teacher deletes her clip after confirming', async () => {
  const { teacher } = await aClass();
  const clip = await aDictationItem(teacher, { transcript: 'Good night' });
  await openLibrary(teacher);
  await press(/Good night/);

  await press('Delete');
  fireEvent.press(await screen.findByText('Delete'));

  expect(await screen.findByText('No clips here yet')).toBeOnTheScreen();
  expect(await read('dictationItems', clip.id)).toMatchObject({ deleted: true });
});
