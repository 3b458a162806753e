// The desktop shell reads these files from disk and never evicts storage, so it needs neither step.
if (location.protocol.startsWith('http')) {
    // Precaching waits for the load event, so that it does not compete with the first screen.
    addEventListener('load', () => navigator.serviceWorker.register('/service-worker.js'));
    // Without persistence a browser can evict the database when the disk fills up. Firefox shows a prompt.
    addEventListener('click', () => navigator.storage.persist(), { once: true, capture: true });
}
