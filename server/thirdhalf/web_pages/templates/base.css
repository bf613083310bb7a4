@font-face {
  font-family: Outfit;
  font-weight: 400 700;
  font-display: swap;
  src: url(/static/outfit-latin-ext.woff2);
  unicode-range: U+100-17F, U+218-21B;
}
@font-face {
  font-family: Outfit;
  font-weight: 400 700;
  font-display: swap;
  src: url(/static/outfit-latin.woff2);
  unicode-range: U+0-FF, U+131, U+152-153, U+2013-2026;
}
:root {
  --primary: #ffcc00;
  --on-primary: #111111;
  --background: #ffffff;
  --card: #ffffff;
  --inset: #f5f7fa;
  --border: #e5e7eb;
  --control: #8a9099;
  --text: #111111;
  --secondary: #5f6368;
  --accent: #7a6000;
  --selected: #fff9d6;
  --success: #0b7a3b;
  --success-fill: #e3f8ec;
  --warning: #9a4f00;
  --warning-fill: #fff1e0;
  --error: #c62828;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --card: #161616;
    --inset: #1f1f1f;
    --border: #2b2b2b;
    --control: #6f7782;
    --text: #ffffff;
    --secondary: #a0aab5;
    --accent: #ffcc00;
    --selected: #2a2400;
    --success: #2ed573;
    --success-fill: #0c2a18;
    --warning: #ffa733;
    --warning-fill: #332003;
    --error: #ff7a70;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
  max-width: 480px;
  margin: auto;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.3 Outfit,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}
main {
  display: grid;
  gap: 20px;
  padding: 16px;
}
footer {
  margin-top: auto;
  padding-bottom: 8px;
  text-align: center;
}
footer .link {
  margin: 0;
  padding: 0 8px;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.125rem;
}
time {
  white-space: nowrap;
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}
.secondary {
  color: var(--secondary);
}
.small {
  font-size: 0.8125rem;
}
.caption {
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  opacity: 0;
}
.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: currentColor;
}
.plain-header {
  padding: 16px 16px 0;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  font-size: 1rem;
  font-weight: 700;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 50px;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
.button:active,
a:active {
  opacity: 0.7;
}
.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}
.button-row > * {
  flex: 1 1 auto;
}
.link {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  margin-right: 16px;
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}
.link.secondary {
  color: var(--secondary);
}
.text-field {
  width: 100%;
  min-height: 50px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--inset);
  color: inherit;
  font: inherit;
}
.text-field::placeholder {
  color: var(--secondary);
}
.text-field:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}
.field-error {
  margin-top: 8px;
  color: var(--error);
  font-size: 0.8125rem;
  font-weight: 500;
}
.notice {
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--warning-fill);
  color: var(--warning);
  font-weight: 600;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 16px 8px;
  text-align: center;
}
.empty-icon {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--selected);
  color: var(--accent);
  font-size: 32px;
}
@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    transition: none !important;
  }
}
.stack {
  display: grid;
  gap: 8px;
}
