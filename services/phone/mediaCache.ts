import { MEGABYTE } from '@/domain/limits';

import { createCappedMediaCache } from './cappedMediaCache';

const MOST_CACHED_BYTES = 200 * MEGABYTE;

export const phoneMediaCache = createCappedMediaCache(MOST_CACHED_BYTES);
