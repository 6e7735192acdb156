.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: min(24%, 11vh) 16px min(30%, 12vh);
  background: linear-gradient(165deg, #14524b, var(--background) 68%);
  color: var(--text);
}

.lock-screen header {
  flex: 1;
  text-align: center;
}

.lock-screen header p {
  margin: 0;
  font-size: 19px;
  font-weight: 600;
  opacity: 0.85;
}

.lock-screen time {
  font-size: 92px;
  font-weight: 600;
  line-height: 1.1;
}

.lock-screen button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.lock-screen button:active {
  opacity: 0.7;
}

.lock-card {
  display: grid;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 8px 24px -6px var(--scrim);
}

.lock-screen .lock-summary {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  font-size: 15px;
  font-weight: 500;
  text-align: left;
}

.lock-summary > :first-child {
  display: grid;
}

.lock-summary small {
  color: var(--muted);
  font-size: 12px;
  font-weight: 400;
}

.lock-summary strong {
  padding: 2px 0;
  font-size: 24px;
  font-weight: 400;
  line-height: 1.05;
}

.lock-summary [role='timer'] {
  color: var(--accent);
  font-size: 48px;
  font-variant-numeric: tabular-nums;
  font-weight: 400;
  line-height: 1;
}

.lock-following {
  flex: none;
  max-width: 35%;
  text-align: right;
}

.lock-progress,
.lock-progress > div {
  height: 6px;
  border-radius: 3px;
  background: var(--track);
}

.lock-progress > div {
  background: var(--accent);
}

.lock-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.lock-screen .lock-buttons button {
  min-height: 44px;
  padding: 0 14px;
  border-radius: 12px;
  background: var(--overlay-control);
  font-size: 15px;
  font-weight: 600;
}

.lock-screen .lock-buttons :is([data-type='logSet'], [data-type='logWithRepsToSpare']) {
  flex: 1 0 auto;
  order: 1;
  background: var(--accent);
  color: var(--on-accent);
}
