/* Tokens. The values are those of the app's theme. */
:root {
  color-scheme: light dark;
  --background: #f5f7fb;
  --surface: #ffffff;
  --border: #e5e7eb;
  --control-border: #8a93a3;
  --text: #111827;
  --secondary-text: #5b6472;
  --primary: #2563eb;
  --info: #1d4ed8;
  --info-fill: #eff6ff;
  --success: #15803d;
  --success-fill: #ecfdf3;
  --warning: #b45309;
  --warning-fill: #fff7e8;
  --danger: #c81e1e;
  --danger-fill: #fef2f2;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #0b1120;
    --surface: #151e31;
    --border: #27334a;
    --control-border: #66738c;
    --text: #f3f5f9;
    --secondary-text: #9aa6ba;
    --info: #93b8ff;
    --info-fill: #16264a;
    --success: #5fd68f;
    --success-fill: #10301f;
    --warning: #fbbf5a;
    --warning-fill: #37280f;
    --danger: #ff8e8e;
    --danger-fill: #3a181c;
  }
}

/* Base */
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 'Kantumruy Pro Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.375rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.0625rem;
}
a {
  color: var(--info);
}
:focus-visible {
  outline: 2px solid var(--info);
  outline-offset: 2px;
}
.secondary {
  color: var(--secondary-text);
}
.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: currentColor;
}
.tone-info {
  background: var(--info-fill);
  color: var(--info);
}
.tone-success {
  background: var(--success-fill);
  color: var(--success);
}
.tone-warning {
  background: var(--warning-fill);
  color: var(--warning);
}
.tone-danger {
  background: var(--danger-fill);
  color: var(--danger);
}

/* Page structure: a .hero above a .content column, or one centred .dialog. */
.hero {
  padding: 2.5rem 0 1.5rem;
  background: var(--primary);
  color: #ffffff;
}
.hero h1 {
  margin: 0.25rem 0 0.625rem;
  font-size: 1.875rem;
}
.eyebrow {
  font-size: 0.875rem;
}
.content {
  width: 100%;
  max-width: var(--content-width, 36rem);
  margin-inline: auto;
  padding-inline: 1rem;
}
main.content {
  flex: 1;
  padding-top: 1.25rem;
}
.card {
  padding: 1rem;
  border-radius: 1rem;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(17 24 39 / 6%);
}
.dialog {
  display: grid;
  flex: 1;
  place-items: center;
  padding: 2rem 1rem 0;
  background: linear-gradient(var(--primary) 50%, transparent 50%);
}
.dialog-card {
  display: grid;
  gap: 0.75rem;
  width: 100%;
  max-width: 25rem;
  padding: 2rem 1.5rem;
  box-shadow: 0 8px 30px rgb(17 24 39 / 12%);
  text-align: center;
}
.dialog-card > :is(h1, p) {
  text-wrap: balance;
}
.dialog-card > .form,
.dialog-card > .button {
  margin-top: 0.5rem;
}
.emblem {
  display: grid;
  place-items: center;
  width: 4rem;
  height: 4rem;
  margin-inline: auto;
  border-radius: 50%;
}
.emblem .icon {
  width: 1.875rem;
  height: 1.875rem;
}
.notice {
  display: flex;
  gap: 0.625rem;
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
  text-align: start;
}
.footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  padding: 1.75rem 1rem;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  font-weight: 500;
}

/* Forms */
.form {
  display: grid;
  gap: 1rem;
  text-align: start;
}
.field {
  display: grid;
  gap: 0.375rem;
}
.field label {
  font-size: 0.875rem;
  font-weight: 500;
}
.field :is(input, textarea) {
  width: 100%;
  min-width: 0;
  min-height: 3rem;
  padding: 0.6875rem 0.875rem;
  border: 1px solid var(--control-border);
  border-radius: 0.75rem;
  background: var(--surface);
  color: inherit;
  font: inherit;
  outline-offset: -1px;
}
.field textarea {
  resize: vertical;
}
.field [aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field-hint,
.field-error {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}
.field-error {
  color: var(--danger);
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 3rem;
  padding: 0.5rem 1rem;
  border: 0;
  border-radius: 0.75rem;
  background: var(--primary);
  color: #ffffff;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:hover,
.button:active {
  background: #1d4ed8;
}

@media print {
  body,
  .dialog {
    display: block;
    background: none;
  }
  .hero {
    padding: 0 0 1rem;
    background: none;
    color: inherit;
  }
  .card {
    border: 1px solid var(--border);
    box-shadow: none;
  }
}
