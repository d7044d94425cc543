import { z } from 'zod/v3';

const localFileSchema = z.object({
  uri: z.string(),
  name: z.string(),
  mimeType: z.string(),
  bytes: z.number(),
});

/** The value of a `FormPicture`, once made nullable. */
export const mediaSourceSchema = z.union([z.string(), localFileSchema]);

/** The value of a `FormAudio`. */
export const audioChoiceSchema = z.object({ source: mediaSourceSchema, durationSec: z.number() });
export type AudioChoice = z.infer<typeof audioChoiceSchema>;
