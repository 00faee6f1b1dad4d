export abstract class Clock {
  abstract getNow(): Date;
}

export class SystemClock implements Clock {
  getNow(): Date {
    return new Date();
  }
}
