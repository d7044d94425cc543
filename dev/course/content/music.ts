export type SampleTrack = {
  id: string;
  title: string;
  beatsPerMinute: number;
  /** How strong each overtone of the melody's instrument is, from the fundamental up. */
  overtones: number[];
  /** One chord a bar, as MIDI notes with the root first. */
  chords: number[][];
  /** A phrase for each pass through the chords: by half beat, the chord note to play or a rest. */
  phrases: string[];
};

export const TRACKS: SampleTrack[] = [
  {
    id: 'music-morning-ferry',
    title: 'Morning Ferry',
    beatsPerMinute: 90,
    overtones: [1, 0.4, 0.15, 0.06],
    chords: [
      [60, 64, 67, 72],
      [55, 62, 67, 71],
      [57, 64, 69, 72],
      [53, 60, 65, 69],
    ],
    phrases: ['0.1.2.1.', '0123.21.', '3.21.123', '2.1.0...'],
  },
  {
    id: 'music-quiet-library',
    title: 'Quiet Library',
    beatsPerMinute: 64,
    overtones: [1, 0.2, 0.04],
    chords: [
      [53, 60, 64, 69],
      [52, 59, 62, 67],
      [50, 57, 60, 65],
      [48, 55, 59, 64],
    ],
    phrases: ['1..2..3.', '3..21...', '0.1.3.2.'],
  },
  {
    id: 'music-final-question',
    title: 'Final Question',
    beatsPerMinute: 108,
    overtones: [1, 0.1, 0.3, 0, 0.08],
    chords: [
      [57, 60, 64, 69],
      [53, 60, 65, 69],
      [50, 57, 62, 65],
      [52, 59, 64, 68],
    ],
    phrases: ['0.020.02', '01210121', '32123212', '3.2.1.2.'],
  },
  {
    id: 'music-tea-garden',
    title: 'Tea Garden',
    beatsPerMinute: 80,
    overtones: [1, 0, 0, 0.18],
    chords: [
      [50, 62, 66, 69],
      [47, 59, 62, 66],
      [55, 59, 62, 69],
      [57, 61, 64, 69],
    ],
    phrases: ['1..23.2.', '3.2.1.12', '.123..2.', '2..1....'],
  },
];
