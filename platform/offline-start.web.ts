/** Registers the service worker that caches the whole build. Browsers offer none outside a secure context. */
export function enableOfflineStart(): void {
  navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
}
