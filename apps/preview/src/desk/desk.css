html,
body {
  height: 100%;
  margin: 0;
  background: var(--desk);
}

.desk {
  --phone-column: 442px;
  display: grid;
  grid-template: 84px minmax(0, 1fr) / var(--phone-column) minmax(380px, 1fr);
  height: 100%;
  min-height: 620px;
  max-width: 1320px;
  margin: 0 auto;
}

.frame {
  grid-area: 1 / 1 / 3 / 2;
  place-self: center end;
  width: 390px;
  height: min(844px, 100% - 56px);
  padding: 11px;
  margin-right: 4px;
  border-radius: 54px;
  background: #111316;
  box-shadow: 0 0 0 2px #5a6068;
}

.frame iframe {
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 43px;
  background: var(--desk);
}

.desk-header {
  grid-area: 1 / -2 / 2 / -1;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 8px 24px 0;
}

.desk-header h1 {
  margin: 0;
  font-size: 20px;
  letter-spacing: -0.02em;
}

.desk-header label {
  white-space: nowrap;
}

#panel-slot {
  grid-area: 2 / -2 / 3 / -1;
  z-index: 1;
  overflow-y: auto;
  padding: 2px 24px 24px;
  background: var(--desk);
}

#panel-slot > [inert] {
  opacity: 0.5;
}

/* The second desk lies under this one's header and panel, which step aside to show its panel. */
.second-desk {
  grid-area: 1 / 2 / 3 / 4;
  width: 100%;
  height: 100%;
  border: 0;
}

.desk:has(.second-desk) {
  grid-template-columns: var(--phone-column) var(--phone-column) minmax(396px, 1fr);
  max-width: 1762px;
}

/* Only classes and ids follow a :has(). With a tag, every change in the app would restyle all of its kind. */
.desk:has(.second-desk):has(#control-second:checked) #panel-slot,
.desk:has(.second-desk) .desk-title,
.desk:not(:has(.second-desk)) .desk-header .segments,
.desk.guest .desk-header {
  display: none;
}
