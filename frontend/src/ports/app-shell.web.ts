// What surrounds the app in a browser: the page's language, its other tabs, and a copy of it for offline reloads.
import './browser-tab';

export { Fragment as AppShell } from 'react';

// A build's files are part of the worker's address, so each new build installs a new worker.
const files = [...document.querySelectorAll('script[src], link[rel=stylesheet]')].map(
  (element) => element.getAttribute('src') ?? element.getAttribute('href'),
);
// Absent on plain HTTP, except on this machine.
if ('serviceWorker' in navigator)
  void navigator.serviceWorker.register(`/app/service-worker.js?files=${files.join(',')}`);
