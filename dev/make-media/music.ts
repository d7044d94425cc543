import { type SampleTrack, TRACKS } from '../course/content/music';
import { MEDIA_FILE } from '../course/mediaFiles';
import { aacOutput, ffmpeg } from './output';

const SAMPLE_RATE = 32000;
const AAC_FRAME = 1024;
const OCTAVE = 12;
const BEATS_IN_BAR = 4;

type Voice = { overtones: number[]; gain: number; attackSec: number; lengthSec: number };

const BASS: Voice = { overtones: [1, 0.35, 0.1], gain: 0.16, attackSec: 0.02, lengthSec: 4 };
const PAD: Voice = { overtones: [1, 0.12], gain: 0.09, attackSec: 1.2, lengthSec: 5 };
const MELODY = { gain: 0.17, attackSec: 0.008, lengthSec: 1.6 };

/** A note that rings past the end carries on at the start, so the loop has no seam. */
function addNote(loop: Float32Array, note: number, startSec: number, voice: Voice): void {
  const hertz = 440 * 2 ** ((note - 69) / OCTAVE);
  const start = Math.round(startSec * SAMPLE_RATE);
  for (let sample = 0; sample < voice.lengthSec * SAMPLE_RATE; sample++) {
    const seconds = sample / SAMPLE_RATE;
    const envelope = Math.min(1, seconds / voice.attackSec) * (1 - seconds / voice.lengthSec) ** 4;
    const wave = voice.overtones.reduce(
      (sum, strength, index) =>
        sum + strength * Math.sin(2 * Math.PI * hertz * (index + 1) * seconds),
      0,
    );
    const position = (start + sample) % loop.length;
    loop[position] = (loop[position] ?? 0) + voice.gain * envelope * wave;
  }
}

function synthesise({ beatsPerMinute, overtones, chords, phrases }: SampleTrack): Float32Array {
  const bars = phrases.flatMap((phrase) => chords.map((chord) => ({ phrase, chord })));
  const seconds = (bars.length * BEATS_IN_BAR * 60) / beatsPerMinute;
  // Whole frames, or the encoder would pad the end with silence.
  const loop = new Float32Array(Math.round((seconds * SAMPLE_RATE) / AAC_FRAME) * AAC_FRAME);
  const barSec = loop.length / SAMPLE_RATE / bars.length;

  bars.forEach(({ phrase, chord }, bar) => {
    chord.forEach((note, index) => {
      if (index === 0) addNote(loop, note - OCTAVE, bar * barSec, BASS);
      addNote(loop, note, bar * barSec, PAD);
    });
    [...phrase].forEach((step, index) => {
      const note = chord[Number(step)];
      if (note === undefined) return;
      const startSec = (bar + index / phrase.length) * barSec;
      addNote(loop, note + OCTAVE, startSec, { ...MELODY, overtones });
    });
  });
  return loop;
}

export function composeMusic(): void {
  for (const track of TRACKS) {
    const input = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-i', '-'];
    const samples = new Uint8Array(synthesise(track).buffer);
    ffmpeg([...input, ...aacOutput(MEDIA_FILE.clip(track.id), '64k')], samples);
  }
}
