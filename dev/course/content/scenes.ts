export type Backdrop = 'home' | 'classroom' | 'park' | 'street' | 'sea' | 'night' | 'snow' | 'rain';

/** A Fluent Emoji by name, and where its centre is. */
export type Figure = { name: string; x: number; y: number; size: number };
export type Scene = { backdrop: Backdrop; figures: Figure[] };

export const PICTURE = { width: 640, height: 320 };

// Figures stay inside the part that is left when a card crops the picture to 3:1 or 3:2.
const STAGE = { centre: 320, floor: 266, width: 470, height: 204 };

function lineUp(backdrop: Backdrop, names: string[], sizeAt: (index: number) => number): Scene {
  let left = STAGE.centre - names.reduce((width, _name, index) => width + sizeAt(index), 0) / 2;
  const figures = names.map((name, index) => {
    const size = sizeAt(index);
    left += size;
    return { name, size, x: left - size / 2, y: STAGE.floor - size / 2 };
  });
  return { backdrop, figures };
}

/** Figures of one size, side by side. */
export function row(backdrop: Backdrop, ...names: string[]): Scene {
  return lineUp(backdrop, names, () => Math.min(STAGE.height, STAGE.width / names.length));
}

/** A large subject, with one or two smaller things to its right. */
export function beside(backdrop: Backdrop, ...names: string[]): Scene {
  return lineUp(backdrop, names, (index) => (index === 0 ? STAGE.height : 132));
}

/** One figure over another, sunk into it by `overlap` pixels so that they touch. */
export function stacked(backdrop: Backdrop, upper: string, lower: string, overlap: number): Scene {
  const size = (STAGE.height + overlap) / 2;
  const lowerY = STAGE.floor - size / 2;
  return {
    backdrop,
    figures: [
      { name: upper, size, x: STAGE.centre, y: lowerY - size + overlap },
      { name: lower, size, x: STAGE.centre, y: lowerY },
    ],
  };
}
