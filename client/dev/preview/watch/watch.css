/* Selectors start with .panel, to outrank the panel's own rules. */
.panel .watch {
  position: relative;
  justify-self: center;
  padding: 9px;
  border: 4px solid var(--plate-gray);
  border-radius: 58px;
  background: black;
  color: var(--text);
  font-size: 16px;
  line-height: 1.25;
}

/* The crown. */
.panel .watch::after {
  content: '';
  position: absolute;
  top: 64px;
  right: -14px;
  width: 11px;
  height: 44px;
  border-radius: 0 6px 6px 0;
  background: repeating-linear-gradient(var(--plate-gray) 0 3px, var(--track) 3px 4px);
}

.panel .watch-screen {
  display: flex;
  flex-direction: column;
  width: 224px;
  height: 272px;
  overflow: hidden;
  border-radius: 44px;
  background: linear-gradient(var(--accent-tint), var(--background) 45%);
}

.panel .watch header {
  display: flex;
  flex: none;
  gap: 6px;
  align-items: center;
  height: 46px;
  padding: 10px 18px 4px 14px;
  font-size: 14px;
  font-weight: 600;
}

.panel .watch h3 {
  flex: 1;
  overflow: hidden;
  color: var(--accent);
  font: inherit;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.panel .watch h3:first-child {
  padding-left: 6px;
}

.panel .watch :is(h4, strong) {
  font: 21px/1.15 var(--display-font);
}

.panel .watch :is(p, small) {
  color: var(--muted);
  font-size: 13px;
}

.panel .watch b {
  color: var(--text);
  font-weight: 600;
}

.panel .watch button {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-height: 46px;
  padding: 0 8px;
  border-radius: 23px;
  background: var(--inset);
}

.panel .watch button:active {
  opacity: 0.7;
}

.panel .watch header button {
  width: 30px;
  min-height: 30px;
  padding: 0;
  background: var(--track);
}

.panel .watch button:is(.watch-primary, .watch-confirm) {
  background: var(--accent);
  color: var(--on-accent);
  font: 19px var(--display-font);
}

.panel .watch button.watch-confirm {
  background: var(--warning);
}

.watch-content,
.watch-fill,
.watch-card {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.watch-content {
  flex: 1;
  padding: 2px 12px 14px;
  overflow-y: auto;
  overscroll-behavior: contain;
}

.watch-fill {
  flex: 1;
  gap: 4px;
  justify-content: space-between;
}

.watch-fill h4,
.watch-next {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.watch-centered {
  text-align: center;
}

.watch-row {
  display: flex;
  gap: 6px;
}

.panel .watch .watch-row button {
  flex: 1;
}

.panel .watch .watch-row .watch-round {
  flex: 0 0 46px;
}

.panel .watch .watch-dials button {
  flex-direction: column;
  height: 78px;
  padding: 0;
  border: 2px solid transparent;
  border-radius: 18px;
}

.panel .watch .watch-dials button:first-child {
  flex: 1.4;
}

.panel .watch .watch-dials [aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent-tint);
}

.panel .watch .watch-dials strong {
  font-size: 34px;
  line-height: 1;
}

.panel .watch .watch-ring strong {
  font-size: 30px;
}

.panel .watch [role='timer'] {
  font-variant-numeric: tabular-nums;
}

.panel .watch .watch-elapsed {
  font-size: 56px;
}

.watch-card,
.panel .watch blockquote {
  padding: 10px;
  border-radius: 20px;
  background: var(--inset);
}

.panel .watch blockquote {
  display: grid;
  flex: 1;
  place-content: center;
  padding: 14px;
  font-size: 18px;
  text-align: center;
}

.panel .watch .watch-card button:not(.watch-primary) {
  background: var(--track);
}

.watch-day {
  flex-direction: row;
  gap: 8px;
  align-items: center;
}

.panel .watch button.watch-item {
  gap: 8px;
  justify-content: start;
  padding: 0 10px;
  border-radius: 18px;
}

.panel .watch .watch-exercise {
  display: grid;
  padding: 2px 10px;
}

.panel .watch .watch-notice {
  display: flex;
  gap: 6px;
  align-items: center;
  font-size: 13px;
  text-align: left;
}

.panel .watch .watch-warning {
  color: var(--warning);
}

.panel .watch .watch-hint {
  color: var(--info);
}

.watch-message {
  display: grid;
  flex: 1;
  gap: 4px;
  place-content: center;
  justify-items: center;
  padding-bottom: 12px;
  text-align: center;
}

.watch-metrics {
  display: inline-flex;
  gap: 3px;
  align-items: center;
}

.panel .watch-metrics > div:not(:first-child) {
  margin-left: 6px;
}

.watch-macro {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 2px;
  padding: 0 14px;
  text-align: left;
}

.watch-bar {
  display: flex;
  grid-column: 1 / -1;
  height: 4px;
  overflow: hidden;
  border-radius: 2px;
  background: var(--track);
}

.watch-ring {
  position: relative;
  display: grid;
  flex: none;
  place-content: center;
  align-self: center;
}

.watch-ring svg {
  position: absolute;
  inset: 0;
  fill: none;
  stroke-linecap: round;
  rotate: -90deg;
}
