import { execFileSync } from 'node:child_process';

import { icons as fluentEmoji } from '@iconify-json/fluent-emoji-flat';

/** A Fluent Emoji, centred on x and y. */
export function emoji(name: string, x: number, y: number, size: number): string {
  const icon = fluentEmoji.icons[name];
  if (!icon) throw new Error(`There is no Fluent Emoji named ${name}.`);
  const frame = `x="${x - size / 2}" y="${y - size / 2}" width="${size}" height="${size}"`;
  return `<svg ${frame} viewBox="0 0 32 32">${icon.body}</svg>`;
}

export function renderPng(width: number, height: number, shapes: string): Buffer {
  const input = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  return execFileSync('rsvg-convert', { input });
}
