import getPort from 'get-port';

import { type BackendPorts, LOOPBACK } from '@/dev/backend';
import { mediaServer } from '@/dev/mediaServer';

import { startEmulators } from './emulators';
import { temporaryFolder } from './lifecycle';
import { serve } from './serve';

type Options = {
  host?: string;
  preferredPorts?: Partial<BackendPorts>;
  watch?: boolean;
  uploadsFolder?: string;
};

/** Starts the media server and the emulators, on the preferred ports or else on any free ones. */
export async function startBackend({
  host = LOOPBACK,
  preferredPorts = {},
  watch = false,
  uploadsFolder = temporaryFolder(),
}: Options = {}): Promise<BackendPorts> {
  const media = await getPort({ port: preferredPorts.media });
  await serve(mediaServer(uploadsFolder), host, media);

  // Emulators take seconds to bind, so whoever holds the media port may be about to take the rest.
  const preferred = media === preferredPorts.media ? preferredPorts : {};
  const ports = {
    auth: await getPort({ port: preferred.auth }),
    firestore: await getPort({ port: preferred.firestore }),
    functions: await getPort({ port: preferred.functions }),
    media,
  };
  await startEmulators({ host, ports }, { watch });
  return ports;
}
