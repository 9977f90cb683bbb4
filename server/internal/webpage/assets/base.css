/* The colors are those of apps/shared/src/theme. */
:root {
  --background: #fff;
  --surface: #f5f5f5;
  --elevated: #fff;
  --text: #000;
  --text-muted: #666;
  --border: #e0e0e0;
  --hairline: rgb(0 0 0/8%);
  --accent-text: #0066d6;
  --accent-fill: #0066d6;
  --accent-tint: #e8f2ff;
  --success: #1b7f37;
  --success-tint: #e9f8ed;
  --warning: #a85400;
  --danger: #d70015;
  --star: #ffc107;
  --on-fill: #fff;
  --tint-opacity: 0.2;
  --fill: var(--accent-fill);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #000;
    --surface: #1c1c1e;
    --elevated: #1c1c1e;
    --text: #fff;
    --text-muted: #ababab;
    --border: #38383a;
    --hairline: rgb(255 255 255/12%);
    --accent-text: #409cff;
    --accent-tint: #0b2545;
    --success: #32d74b;
    --success-tint: #0e2a15;
    --warning: #ffb340;
    --danger: #ff6961;
    --tint-opacity: 0.35;
  }
}

.restaurant {
  --fill: #e8590c;
}
.cafe {
  --fill: #a5682f;
}
.bakery {
  --fill: #c47a00;
}
.grocery {
  --fill: #5c940d;
}
.store {
  --fill: #1c7ed6;
}
.gym {
  --fill: #6361e0;
}
.pool {
  --fill: #0c8fa3;
}
.salon {
  --fill: #d6336c;
}
.repair {
  --fill: #6b7694;
}
.clinic,
.bus {
  --fill: #2b8a3e;
}
.pharmacy {
  --fill: #ae3ec9;
}
.metro {
  --fill: #5856d6;
}

@font-face {
  font-family: Vazirmatn;
  src: url(vazirmatn.woff2) format('woff2');
  font-weight: 100 900;
  font-display: swap;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Vazirmatn,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
body:lang(fa) {
  line-height: 1.75;
}
main {
  flex: 1;
}
h1 {
  font-size: clamp(1.75rem, 5vw, 2.5rem);
  line-height: 1.25;
}
h2 {
  font-size: 1.3rem;
  font-weight: 600;
}
h3 {
  font-size: 1rem;
}
h3,
strong {
  font-weight: 600;
}
ul {
  list-style: none;
}
a {
  color: var(--accent-text);
  text-underline-offset: 0.2em;
}
:focus-visible {
  outline: 3px solid var(--accent-text);
  outline-offset: 2px;
}
svg {
  flex: none;
  width: 1em;
  height: 1em;
  overflow: visible;
  fill: currentColor;
}
code {
  font:
    0.9em ui-monospace,
    Menlo,
    Consolas,
    monospace;
}

.container {
  width: min(100% - 2rem, 72rem);
  margin-inline: auto;
}
.muted,
.secondary {
  color: var(--text-muted);
}
.secondary {
  font-size: 0.9rem;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0.25rem 1rem;
  border-radius: 22px;
  background: var(--accent-tint);
  color: var(--accent-text);
  font-size: 0.9rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.button.primary {
  background: var(--accent-fill);
  color: var(--on-fill);
}
.button:hover {
  filter: brightness(0.96);
}
.button:active {
  opacity: 0.7;
}

.tile,
.pin {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.2em;
  height: 2.2em;
  border-radius: 0.6em;
  background: var(--fill);
  color: var(--on-fill);
  font-size: 1.25rem;
}
.pin {
  position: relative;
  border: 4px solid var(--on-fill);
  border-radius: 50%;
  box-shadow: 0 8px 24px rgb(0 0 0/20%);
  font-size: 2.75rem;
}
.illustration {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-evenly;
  height: clamp(9rem, 22vw, 14rem);
  overflow: hidden;
  border-radius: 24px;
}
.illustration::before {
  content: '';
  position: absolute;
  inset: 0;
  background: var(--fill);
  opacity: var(--tint-opacity);
  mask:
    url(streets.svg) center/max(100%, 900px) exclude,
    linear-gradient(#000 0 0);
}

.site-header {
  border-bottom: 1px solid var(--hairline);
}
.site-header .container {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  min-height: 68px;
}
.brand {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.6rem;
  min-height: 44px;
  color: inherit;
  font-size: 1.25rem;
  font-weight: 600;
  text-decoration: none;
}
.language {
  flex: none;
  margin-inline-start: auto;
  padding: 0.65rem;
  text-decoration: none;
}
.site-footer {
  margin-top: 3rem;
  padding-block: 1rem 2rem;
  border-top: 1px solid var(--hairline);
  color: var(--text-muted);
  font-size: 0.8rem;
}
.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.5rem;
}
.site-footer a {
  display: inline-block;
  padding-block: 0.2rem;
  color: inherit;
}
.site-footer nav a {
  padding-block: 0.7rem;
  color: var(--text);
  font-size: 0.9rem;
  text-decoration: none;
}
