// A browser is slow to open its store and its number formats, and is idle while the app's code arrives.
localStorage.key(0);
Intl.NumberFormat();
