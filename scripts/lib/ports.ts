import getPort from 'get-port';

import type { BackendPorts } from '@/dev/backend';

/** The preferred ports where they are free, and any free ones otherwise. */
export async function freePorts(preferred: Partial<BackendPorts> = {}): Promise<BackendPorts> {
  return {
    auth: await getPort({ port: preferred.auth }),
    firestore: await getPort({ port: preferred.firestore }),
    functions: await getPort({ port: preferred.functions }),
    media: await getPort({ port: preferred.media }),
  };
}
