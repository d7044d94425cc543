import { LOOPBACK, startEmulators } from './lib/emulators';
import { runScript, start } from './lib/lifecycle';
import { freePorts } from './lib/ports';

const [layer = 'unit', ...filters] = process.argv.slice(2);

runScript(async () => {
  if (layer !== 'unit') await startEmulators({ host: LOOPBACK, ports: await freePorts() });
  return start('jest', [...filters, '--maxWorkers=2', '--selectProjects', layer]).exitCode;
});
