.workbench {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 40px;
  align-items: safe center;
  justify-content: center;
  overflow: auto;
  padding: 16px;
  background: var(--track);
  color: var(--text);
  font:
    14px/1.4 Inter,
    system-ui,
    sans-serif;
}

.phone {
  position: relative;
  overflow: hidden;
  border: 10px solid black;
  border-radius: 54px;
  background: var(--background);
}

.phone iframe {
  display: block;
  max-height: calc(100vh - 52px);
  border: 0;
}

/* The camera cut-out and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  z-index: 1;
  left: calc(50% - 56px);
  width: 112px;
  border-radius: 16px;
  pointer-events: none;
}

.phone::before {
  top: 10px;
  height: 30px;
  background: black;
}

.phone::after {
  bottom: 8px;
  height: 5px;
  background: var(--muted);
}

.panel {
  display: grid;
  gap: 12px;
  width: 320px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

.panel * {
  box-sizing: border-box;
  margin: 0;
  border: 0;
}

.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}

.panel h2 {
  font-size: 15px;
  font-weight: 600;
}

.panel .row {
  display: flex;
  gap: 8px;
  align-items: center;
}

.row > :not([type='checkbox']) {
  flex: 1 1 auto;
  min-width: 0;
}

.panel :is(button, select, input:not([type='checkbox'])) {
  min-height: 36px;
  padding: 6px 12px;
  border-radius: 10px;
  background: var(--inset);
  color: inherit;
  font: inherit;
}

.panel form.row button {
  flex: none;
}

.panel .field > span {
  flex: 0 0 104px;
}

.panel .notification {
  text-align: left;
}

.panel button:disabled {
  opacity: 0.6;
  pointer-events: none;
}

.panel button {
  font-weight: 600;
  cursor: pointer;
}

.panel button:hover {
  background: var(--accent-tint);
}

.panel input:focus-visible {
  outline: 2px solid var(--accent);
}

.panel input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: var(--accent);
}

.panel small {
  display: block;
  color: var(--muted);
  font-size: 12px;
  font-weight: 400;
}

.panel output {
  color: var(--accent);
  font-size: 24px;
  font-weight: 600;
  letter-spacing: 4px;
}

.panel [role='alert'] {
  color: var(--danger);
}
