// Crashlytics has no web side, so a crash goes to the browser's own error handling.

export function reportCrash(error: Error): void {
  reportError(error);
}
