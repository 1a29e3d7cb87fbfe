// Keeps the page and its bundle, so that the app opens with no network. API calls never pass through it.
const FILES = new URL(self.location.href).searchParams.get('files').split(',');
const PAGE = self.registration.scope;
const CACHE = FILES.join();

async function keepBuild() {
  await (await caches.open(CACHE)).addAll([PAGE, ...FILES]);
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  const names = await caches.keys();
  await Promise.all(names.filter((name) => name !== CACHE).map((name) => caches.delete(name)));
}

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));
self.addEventListener('fetch', (event) => {
  const { mode, url } = event.request;
  if (mode !== 'navigate' && !FILES.includes(new URL(url).pathname)) return;
  const readKept = () => caches.match(mode === 'navigate' ? PAGE : url, { ignoreVary: true });
  event.respondWith(fetch(event.request).catch(readKept));
});
