// The one clock that business rules read. Only the sandbox ever moves it; tokens and rate limits keep real time.

export class Clock {
  constructor(public offsetMs: number) {}

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
