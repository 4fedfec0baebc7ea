import type { Clock } from '../src/adapters/clock.js';
import type { Email, EmailSender } from '../src/adapters/emailSender.js';
import type { PushResult, PushSender } from '../src/adapters/pushSender.js';

export class FakeEmailSender implements EmailSender {
  readonly emails: Email[] = [];

  async send(email: Email): Promise<void> {
    this.emails.push(email);
  }

  findSignInCode(recipient: string): string | undefined {
    return this.emails.findLast((email) => email.to === recipient)?.subject.match(/\d{6}/)?.[0];
  }
}

export class FakePushSender implements PushSender {
  readonly pushes: { token: string; title: string; body: string }[] = [];

  async send(tokens: string[], title: string, body: string): Promise<PushResult[]> {
    tokens.forEach((token) => this.pushes.push({ token, title, body }));
    return tokens.map((token) => ({ token, success: true }));
  }
}

export class FakeClock implements Clock {
  private time = new Date(0);

  now(): Date {
    return this.time;
  }

  setTime(time: Date | string | number): void {
    this.time = new Date(time);
  }

  advanceBy(durationMs: number): void {
    this.setTime(this.time.getTime() + durationMs);
  }
}
