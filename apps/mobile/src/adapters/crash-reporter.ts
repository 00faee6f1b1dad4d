import Bugsnag from '@bugsnag/expo';

export interface CrashReporter {
  reportError: (error: unknown) => void;
}

/** Without `apiKey`, Bugsnag is never started and errors go to the device log. */
export function createNativeCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: (error) => console.error(error) };

  Bugsnag.start({
    apiKey,
    // Request and log breadcrumbs record whole URLs, including key links and signed file URLs.
    enabledBreadcrumbTypes: ['error', 'state'],
    redactedKeys: [/token|authorization|code|pin|credential|secret|url/i],
  });
  return {
    reportError: (error) => Bugsnag.notify(error instanceof Error ? error : String(error)),
  };
}
