@font-face {
  font-family: "Plus Jakarta Sans";
  font-weight: 200 800;
  src: url("/font.woff2") format("woff2");
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  color-scheme: light dark;
  background: var(--background);
  color: var(--text);
  font:
    500 1rem / 1.45 "Plus Jakarta Sans",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

body {
  display: grid;
  gap: 32px;
  max-width: 1120px;
  margin-inline: auto;
  padding: 48px 20px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.6px;
}

h2 {
  margin-bottom: 12px;
  font-size: 1.25rem;
  letter-spacing: -0.2px;
}

strong {
  font-weight: 600;
}

nav {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(12rem, 100%), 1fr));
  gap: 16px 24px;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(24rem, 100%), 1fr));
  align-items: start;
  gap: 32px 24px;
}

code {
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--surfaceMuted);
  font: inherit;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 1px;
  user-select: all;
}

summary {
  padding: 12px 20px;
  cursor: pointer;
}

li + li {
  border-top: 1px solid var(--border);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.overline {
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.column {
  display: grid;
  gap: 32px;
}

.card {
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  list-style: none;
}

a.card {
  display: flex;
  flex-direction: column;
  padding: 16px 20px;
  color: inherit;
  text-decoration: none;
}

a.card:hover {
  border-color: var(--accent);
}

.address {
  margin-top: auto;
  padding-top: 12px;
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 600;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 12px 20px;
}

.row > div {
  flex: 1 1 10rem;
}

.detail,
.empty {
  display: block;
  color: var(--textMuted);
  font-size: 0.875rem;
}

.empty {
  padding: 24px 20px;
}

.chip {
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--surfaceMuted);
  color: var(--textMuted);
  font-size: 0.875rem;
  font-weight: 600;
}

.chip.open {
  background: var(--success);
  color: var(--onSuccess);
}

.chip.offline {
  background: var(--warningSubtle);
  color: var(--warning);
}

.chip.external {
  background: var(--infoSubtle);
  color: var(--info);
}

.button {
  padding: 12px 20px;
  border-radius: 16px;
  background: var(--accentSubtle);
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

button.button {
  min-width: 7.5rem;
  border: 0;
  font-family: inherit;
  cursor: pointer;
}

.actions {
  display: flex;
  gap: 8px;
}

.actions button.button {
  min-width: 0;
  white-space: nowrap;
}

.sign-in-code {
  padding-block: 4px;
  font-size: 1.5rem;
  letter-spacing: 2px;
}

.row:first-child .sign-in-code {
  background: var(--accentSubtle);
  color: var(--accent);
}

.message-text {
  padding: 0 20px 16px;
  font-size: 0.875rem;
  white-space: pre-wrap;
}

#connection-warning {
  margin-left: auto;
}

#test-logins strong {
  user-select: all;
}
