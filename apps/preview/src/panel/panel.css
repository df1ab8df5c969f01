.panel {
  container-type: inline-size;
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 14px;
}

.panel > div {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  flex: 1 1 330px;
  gap: 14px;
  min-width: 0;
}

/* In one column, the sections at the top of both come first. */
@container (width < 674px) {
  .panel > div {
    display: contents;
  }

  .panel > div > * {
    width: 100%;
  }

  .panel > div > :nth-child(-n + 2) {
    order: -1;
  }
}

.section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 16px;
  border-radius: 14px;
  background: var(--card);
  box-shadow: 0 1px 2px rgb(0 0 0 / 8%);
}

.section h2 {
  font-size: 15px;
}

.section summary {
  color: var(--accent);
  font-weight: 500;
  cursor: pointer;
}

.section details[open] summary {
  margin-bottom: 10px;
}

.section .pairs {
  grid-template-columns: 1fr 1fr;
}

.section .pairs .item {
  height: 100%;
  align-content: start;
}

.section .notices {
  align-content: start;
  height: 196px;
  overflow-y: auto;
}

.section p.notices {
  display: grid;
  place-content: center;
  padding: 0 24px;
  border: 1px dashed var(--line);
  border-radius: 10px;
  text-align: center;
}

.drawer {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0 12px 24px;
  border: 0;
  background: var(--desk);
}

.drawer > header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 10px 4px;
  background: var(--desk);
}

.drawer > header h2 {
  font-size: 17px;
}
