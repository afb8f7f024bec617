// A file of its own, because the content security policy allows no inline script.
addEventListener('load', () => {
  navigator.serviceWorker?.register('/sw.js').catch((failure) => {
    console.warn('The app will not open offline', failure);
  });
});
