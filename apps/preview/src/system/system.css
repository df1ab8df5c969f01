body:has(> #root) {
  overflow: hidden;
}

#root {
  display: flex;
  height: 100%;
}

.loading {
  position: fixed;
  inset: 45% 0 auto;
  text-align: center;
}

/* Above the app's modals, which react-native-web puts at 9999. */
.status-bar,
.home-bar,
.system-screen,
.banner {
  position: fixed;
  z-index: 10000;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 10px 0 20px;
  font-weight: 600;
  pointer-events: none;
}

.status-bar.framed {
  padding: 4px 30px 0 36px;
}

.status-bar.framed::before {
  content: '';
  position: absolute;
  inset: 10px calc(50% - 56px) auto;
  height: 30px;
  border-radius: 15px;
  background: #000;
}

.status-bar button {
  min-height: 26px;
  padding: 0 10px;
  border-radius: 13px;
  font-size: 12px;
  pointer-events: auto;
}

.home-bar {
  inset: auto calc(50% - 66px) 8px;
  height: 5px;
  border-radius: 3px;
  background: var(--ink);
  pointer-events: none;
}

.system-screen {
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  overflow-y: auto;
  padding: 68px 16px 40px;
  background: var(--desk);
}

.lock-screen {
  background: linear-gradient(170deg, color-mix(in srgb, var(--accent) 35%, var(--desk)), var(--desk));
}

.lock-screen header {
  margin: 16px 0;
  font-size: 17px;
  text-align: center;
}

.lock-screen header strong {
  display: block;
  font-size: 52px;
  letter-spacing: -0.03em;
}

.system-screen > .primary {
  flex: none;
  min-height: 48px;
  margin-top: auto;
  border-radius: 24px;
}

.controls .notice {
  grid-template-columns: 1fr auto;
  align-items: baseline;
  column-gap: 8px;
}

.notice > span {
  grid-column: span 2;
  font-weight: 400;
  white-space: pre-line;
}

#system :is(.lock-screen, .banner) .notice {
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 6px 24px rgb(0 0 0 / 20%);
}

.banner {
  inset: 50px 10px auto;
  animation: drop-in 0.25s ease-out;
}

@keyframes drop-in {
  from {
    transform: translateY(-120px);
  }
}

.prompt {
  width: 280px;
  padding: 20px;
  border: 0;
  border-radius: 22px;
  background: var(--card);
  color: var(--ink);
  text-align: center;
}

.prompt::backdrop {
  background: rgb(0 0 0 / 40%);
}

.prompt h2 {
  margin-bottom: 16px;
  font-size: 16px;
}

.prompt button {
  width: 100%;
  min-height: 44px;
  margin-top: 8px;
  border-radius: 22px;
}

.date-picker {
  position: absolute;
  inset: 0;
  visibility: hidden;
}
