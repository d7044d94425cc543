import type { FirebaseApp } from 'firebase/app';
import {
  type Firestore,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';

/**
 * The app keeps its own copies. Left to itself, the SDK would also hold every finished query and
 * its documents in memory, up to 40 MB, and look through them for each new query.
 */
export function openFirestore(app: FirebaseApp): Firestore {
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return initializeFirestore(app, { localCache });
}
