/** A hidden tab keeps running the sync loop, and a closed one cannot be woken. */
export function registerBackgroundTask(): void {}
