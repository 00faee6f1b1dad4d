// Preloaded into an API process. It shifts the host's clock, and SIGUSR2 steps it by 10 s more.
let skewMs = Number(process.env.CLOCK_SKEW_MS);
process.on('SIGUSR2', () => {
  skewMs += 10_000;
});

const getRealTimeMs = Date.now;
Date.now = () => getRealTimeMs() + skewMs;
globalThis.Date = new Proxy(Date, {
  construct: (target, dateArguments, newTarget) =>
    Reflect.construct(target, dateArguments.length > 0 ? dateArguments : [Date.now()], newTarget),
});
