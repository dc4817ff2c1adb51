.workbench {
  --panel: #18181b;
  --control: #27272a;
  --hairline: rgb(255 255 255 / 12%);
  --secondary: #a1a1aa;
  --accent: #10b981;

  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 44px;
  padding: 0 24px 0 36px;
  background: #09090b;
  color: #fafafa;
  color-scheme: dark;
  accent-color: var(--accent);
  font:
    13px/1.4 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.workbench * {
  box-sizing: border-box;
  margin: 0;
}

.phone {
  position: relative;
  overflow: hidden;
  transform-origin: top left;
  background: #000;
  box-shadow:
    0 0 0 9px #000,
    0 0 0 11px #3f3f46;
}

.phone iframe {
  display: block;
  border: 0;
}

.phone-status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 11%;
  font-size: 15px;
  font-weight: 600;
  pointer-events: none;
}

.phone-home-bar {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: #fafafa;
  pointer-events: none;
}

.panel {
  flex: 0 1 820px;
  align-self: flex-start;
  max-height: 100%;
  padding: 20px 0 10px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  padding-bottom: 14px;
}

.panel h1 {
  font-size: 18px;
  font-weight: 600;
}

.panel p,
.panel output {
  color: var(--secondary);
}

.panel-sections {
  columns: 250px;
  column-gap: 10px;
}

.panel .panel-section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 5px;
  margin-bottom: 10px;
  padding: 12px 14px;
  border: 1px solid var(--hairline);
  border-radius: 14px;
  background: var(--panel);
  break-inside: avoid;
}

.panel h2,
.panel small {
  color: var(--secondary);
  font-size: 11px;
  font-weight: 600;
}

.panel h2 {
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.panel-row {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 26px;
}

.panel-row > span {
  flex: 1;
  white-space: nowrap;
}

.panel-row output {
  width: 44px;
  text-align: end;
}

.panel :is(button, select, [type='number'], [type='datetime-local']) {
  height: 28px;
  min-width: 0;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: var(--control);
  color: inherit;
  font: inherit;
}

.panel :is(select, [type='number']) {
  width: 136px;
}

.panel [type='range'] {
  width: 104px;
}

.panel [role='switch'] {
  width: 32px;
  height: 18px;
  border-radius: 9px;
  background: radial-gradient(circle, #fafafa 6.5px, transparent 7.5px) left / 18px no-repeat;
  background-color: #3f3f46;
  transition: background 120ms;
  appearance: none;
  cursor: pointer;
}

.panel [role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

.panel-buttons {
  display: flex;
  gap: 6px;
}

.panel button {
  flex: auto;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  cursor: pointer;
}

.panel button:hover {
  filter: brightness(1.25);
}

.panel-header button {
  height: 32px;
  padding: 0 12px;
}

.panel .panel-primary-button {
  background: #047857;
}

.panel-drag-pad {
  display: grid;
  place-items: center;
  height: 96px;
  border: 1px solid var(--hairline);
  border-radius: 10px;
  background: linear-gradient(#070b1f, #16234d 60%, #3d3f73);
  color: #d4d4d8;
  cursor: move;
  touch-action: none;
  user-select: none;
}

.panel-item {
  display: grid;
  gap: 4px;
  padding-top: 8px;
  border-top: 1px solid var(--hairline);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
