import { z } from 'zod/v3';

const required = z.string().trim().min(1);

const settingsSchema = z.object({
  FIREBASE_API_KEY: required,
  FIREBASE_PROJECT_ID: required,
  FIREBASE_APP_ID: required,
  FIREBASE_STORAGE_BUCKET: required,
  GOOGLE_ANDROID_CLIENT_ID: required,
  GOOGLE_IOS_CLIENT_ID: required,
  SENTRY_DSN: z.string().trim().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** `extra` is what app.config.ts took from .env when the app was built. */
export function parseSettings(extra: object = {}): Settings {
  const parsed = settingsSchema.safeParse(extra);
  if (parsed.success) return parsed.data;

  const missing = parsed.error.issues.map((issue) => issue.path[0]).join(', ');
  throw new Error(`Sayfa was built without ${missing}. Fill in .env and build again.`);
}
