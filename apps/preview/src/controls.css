/* Everything that is not the app: the desk, the panel and the phone's own system screens. */
:root {
  --desk: #eceef1;
  --card: #ffffff;
  --well: #f2f4f6;
  --line: #d5d9df;
  --ink: #171a1f;
  --muted: #565e6a;
  --accent: #1f56d6;
  --on-accent: #ffffff;
  --alarm: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --desk: #16181c;
    --card: #212429;
    --well: #2b2f36;
    --line: #3e444d;
    --ink: #eef0f3;
    --muted: #a6aebb;
    --accent: #8fb2ff;
    --on-accent: #0d1a38;
    --alarm: #ff9d94;
  }
}

.controls {
  color: var(--ink);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.controls * {
  box-sizing: border-box;
}

.controls :where(p, h2, h3, ul) {
  margin: 0;
  padding: 0;
}

.controls :where(button, input, select) {
  min-width: 0;
  min-height: 36px;
  padding: 6px 12px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--card);
  color: var(--ink);
  font:
    14px/1.3 system-ui,
    sans-serif;
}

.controls :where(button) {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  font-weight: 500;
  cursor: pointer;
}

.controls :where(button:hover:enabled) {
  border-color: var(--accent);
}

.controls :where(button:active, button:disabled) {
  opacity: 0.6;
}

.controls :focus-visible,
.segments label:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.controls :where(label) {
  display: grid;
  gap: 4px;
  color: var(--muted);
  font-size: 12px;
}

.controls :where(form) {
  display: grid;
  gap: 10px;
}

.controls :where(svg) {
  flex: none;
}

.controls progress {
  flex: 1;
  accent-color: var(--accent);
}

.controls .primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.controls .muted {
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}

.controls [role='alert'] {
  color: var(--alarm);
}

.controls .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.controls .fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(96px, 1fr));
  align-items: end;
  gap: 8px;
}

.controls .list {
  display: grid;
  gap: 6px;
  list-style: none;
}

.controls .list > li:not(:has(> .item)),
.controls .item {
  display: grid;
  justify-content: stretch;
  gap: 1px;
  width: 100%;
  padding: 8px 12px;
  border: 1px solid transparent;
  border-radius: 10px;
  background: var(--well);
  text-align: left;
}

.controls .item:hover:enabled {
  border-color: var(--accent);
}

.controls .switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  color: var(--ink);
  font-size: 14px;
  cursor: pointer;
}

.switch input {
  appearance: none;
  flex: none;
  width: 42px;
  min-height: 24px;
  margin: 0;
  border: 0;
  border-radius: 12px;
  background: radial-gradient(circle, var(--card) 9px, transparent 10px) left / 24px 24px no-repeat #8a929e;
  cursor: pointer;
  transition: background 0.15s;
}

.switch input:checked {
  background-color: var(--accent);
  background-position: right;
}

.controls .segments {
  display: flex;
  margin: 0;
  padding: 3px;
  border: 0;
  border-radius: 10px;
  background: var(--line);
}

.segments label {
  position: relative;
  padding: 5px 10px;
  border-radius: 7px;
  color: var(--ink);
  font-size: 13px;
}

.segments label:has(:checked) {
  background: var(--card);
}

.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  min-height: 0;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.controls .inline {
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
}
