/// <reference lib="webworker" />

declare const self: ServiceWorkerGlobalScope;

async function focusApp(): Promise<void> {
  const [client] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (client) await client.focus();
  else await self.clients.openWindow('/');
}

/** A notification that a service worker shows has no default click action. */
export function handleNotificationClicks(): void {
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(focusApp());
  });
}
