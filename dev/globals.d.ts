import type { Account } from './accounts';
import type { BackendPorts } from './backend';
import type { FakeMediaStore } from './FakeMediaStore';
import type { FakePushService } from './FakePushService';

declare global {
  /** Set by a browser test before the app loads, so that the build holds no port. */
  var sayfaLaunch: { ports: BackendPorts; mediaClient: string } | undefined;

  /** The stand-ins, for the JavaScript console and for browser tests. */
  var sayfa: {
    mediaStore: FakeMediaStore;
    push: FakePushService;
    signInAs: (account: Account) => Promise<void>;
  };
}
