import type {
  LocalReminder,
  PushAddress,
  PushEvent,
  PushPermission,
  PushService,
} from '@/services/types';

export class FakePushService implements PushService {
  permission: PushPermission = 'undetermined';
  /** What the person answers when the system asks, which it does once. */
  answer: PushPermission = 'granted';
  reminders: LocalReminder[] = [];
  readonly calls: (keyof PushService)[] = [];

  private readonly token = `fake-${Math.random().toString(36).slice(2)}`;
  private readonly listeners = new Set<(event: PushEvent) => void>();

  getPermission = async (): Promise<PushPermission> => {
    this.calls.push('getPermission');
    return this.permission;
  };

  requestPermission = async (): Promise<PushPermission> => {
    this.calls.push('requestPermission');
    if (this.permission === 'undetermined') this.permission = this.answer;
    return this.permission;
  };

  registerToken = async (): Promise<PushAddress> => {
    this.calls.push('registerToken');
    return { token: this.token, channel: 'fcm' };
  };

  releaseToken = async (): Promise<void> => {
    this.calls.push('releaseToken');
  };

  setReminders = async (reminders: LocalReminder[]): Promise<void> => {
    this.calls.push('setReminders');
    this.reminders = reminders;
  };

  onReceive = (listener: (event: PushEvent) => void): (() => void) => {
    this.calls.push('onReceive');
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Acts as if a notification arrived or was tapped. */
  fire(event: PushEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
