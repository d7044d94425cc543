import { z } from 'zod/v3';

import * as field from '../fields';

/** What these sites' share buttons give is a page around the video. */
const VIDEO_PAGE =
  /^https:\/\/(www\.|m\.)?(youtube\.com|youtu\.be|vimeo\.com|instagram\.com|drive\.google\.com\/file)\//i;

function tidy(link: string): string {
  return link.replace(/^https:/i, 'https:').replace(/\s/g, encodeURIComponent);
}

/** What can be told from a link's text. Whether it plays, only a player can tell. */
export const videoLinkSchema = z
  .string()
  .trim()
  .transform(tidy)
  .pipe(
    field.mediaPath
      .refine((link) => /^https:\/\/[^/]/.test(link), { params: { problem: 'notHttps' } })
      .refine((link) => !VIDEO_PAGE.test(link), { params: { problem: 'webPage' } }),
  );
