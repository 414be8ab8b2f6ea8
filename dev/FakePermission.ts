import type { PermissionService } from '../src/shared/system/PermissionService';

export class FakePermission implements PermissionService {
  status: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  /** What the user answers to the prompt. */
  answer: 'granted' | 'denied' = 'granted';
  promptCount = 0;

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.status === 'granted');
  }

  requestPermission(): Promise<boolean> {
    if (this.status === 'undetermined') {
      this.promptCount += 1;
      this.status = this.answer;
    }
    return this.hasPermission();
  }
}
