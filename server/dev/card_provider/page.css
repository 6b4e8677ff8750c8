:root {
  --background: #f7f9fb;
  --surface: #ffffff;
  --border: #e1e7ef;
  --text: #1c2534;
  --text-secondary: #5a687d;
  --primary: #2158e8;
  --on-primary: #ffffff;
  --accent: #cf3a27;
  --success: #0b7a4b;
  --success-surface: #e3f6ec;
  --warning: #8f5400;
  --warning-surface: #fff3dc;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c1220;
    --surface: #161f31;
    --border: #28344b;
    --text: #f1f5fb;
    --text-secondary: #a3b0c4;
    --primary: #86a9ff;
    --on-primary: #0c1220;
    --accent: #ff8b78;
    --success: #5fd6a0;
    --success-surface: #12322a;
    --warning: #f5c169;
    --warning-surface: #382a10;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-weight: 500;
  line-height: 1.4;
  overflow-wrap: anywhere;
}
main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 430px;
  min-height: 100dvh;
  margin: auto;
  padding: 20px 20px max(12px, env(safe-area-inset-bottom));
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
  margin-top: 4px;
}
strong {
  color: var(--text);
}
h1 {
  font-size: 1.25rem;
  font-weight: 800;
}
hr {
  margin: 12px 0;
  border: 0;
  border-top: 1px solid var(--border);
}
.badge {
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--warning-surface);
  color: var(--warning);
  font-size: 0.75rem;
  font-weight: 700;
}
.status {
  padding: 16px 20px;
  border-radius: 20px;
  background: var(--warning-surface);
  color: var(--warning);
  font-weight: 700;
}
.status.succeeded {
  background: var(--success-surface);
  color: var(--success);
}
.panel {
  padding: 16px 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.caption {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.note {
  text-align: center;
}
.amount {
  font-size: 2rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}
.description {
  font-weight: 700;
}
.card {
  display: grid;
  gap: min(24px, 2vh);
  padding: min(24px, 2.5vh) 24px;
  border-radius: 20px;
  background:
    radial-gradient(circle at 100% 0, #ffffff24 30%, transparent 30.3%),
    linear-gradient(135deg, #2158e8, #122a73);
  box-shadow: 0 12px 28px -12px #122a73;
  color: #ffffff;
  font-size: 0.875rem;
}
.chip {
  width: 44px;
  height: 32px;
  border-radius: 7px;
  background: linear-gradient(135deg, #fbe3a6, #d9a441);
}
.card-number {
  font-size: min(1.25rem, 5vw);
  font-weight: 700;
  letter-spacing: 0.06em;
}
.actions {
  display: grid;
  gap: 8px;
  margin-top: auto;
}
.button {
  display: grid;
  place-items: center;
  min-height: 54px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.75;
}
.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.destructive {
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--accent);
}
