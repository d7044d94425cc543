import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

/** It ends with the script's own process. */
export async function serve(listener: RequestListener, host: string, port: number): Promise<void> {
  await once(createServer(listener).listen(port, host), 'listening');
}
