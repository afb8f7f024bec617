/* The colours and sizes are the app's: see ui/tokens.ts there. */

@font-face {
  font-family: Nunito;
  font-weight: 200 1000;
  font-display: swap;
  src: url('nunito.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #fffaf3;
  --text: #22302e;
  --muted: #5c6b68;
  --primary: #0b6e63;
  --on-primary: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #131a19;
    --text: #eef4f2;
    --muted: #a5b5b1;
    --primary: #5fd3c0;
    --on-primary: #06231f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 32px;
  max-width: 640px;
  min-height: 100dvh;
  margin: auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.45 Nunito,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  color: var(--primary);
  font-size: 1.2rem;
  font-weight: 800;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
}

h1 {
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.3;
}

h2 {
  margin-top: 8px;
  font-size: 1.2rem;
  font-weight: 800;
}

ul {
  padding-left: 20px;
}

img {
  width: 100%;
  max-height: 55dvh;
  border-radius: 14px;
  object-fit: cover;
}

a {
  color: var(--primary);
}

.muted {
  color: var(--muted);
}

.actions {
  display: grid;
  gap: 8px;
}

/* Within reach of the thumb. */
@media (max-width: 640px) {
  .actions {
    margin-top: auto;
  }
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 12px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.plain {
  background: none;
  color: var(--primary);
}

.button:active {
  opacity: 0.7;
}
