:focus-visible,
.drop-zone:has(:focus-visible) {
  outline: 3px solid var(--brand-text);
  outline-offset: 2px;
}
.button {
  min-height: 52px;
  padding: 0 24px;
  border: solid var(--success-edge);
  border-width: var(--border-width);
  border-radius: var(--pill-radius);
  background: var(--success-fill);
  color: var(--text-on-fill);
  font: inherit;
  font-weight: 800;
  cursor: pointer;
  transition: border-width var(--duration);
}
.button-plain {
  min-height: 48px;
  padding: 0 18px;
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
}
.button:active {
  border-bottom-width: 2px;
}
.button:disabled {
  border-color: var(--border);
  background: var(--border);
  color: var(--secondary-text);
  cursor: progress;
}
.link {
  justify-self: center;
  padding: 12px;
  color: var(--brand-text);
  font-weight: 700;
  text-decoration: none;
}
.link:hover {
  text-decoration: underline;
}
label {
  display: grid;
  gap: 6px;
  font-weight: 700;
}
input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 2px solid var(--border);
  border-radius: var(--tile-radius);
  background: var(--background);
  color: inherit;
  font: inherit;
  font-weight: 400;
}
.drop-zone {
  position: relative;
  justify-items: center;
  padding: 32px 16px;
  border: 2px dashed var(--brand-fill);
  border-radius: var(--tile-radius);
  background: var(--brand-tint);
  color: var(--brand-text);
  font-weight: 400;
  text-align: center;
}
.drop-zone:hover {
  border-style: solid;
}
/* The invisible input covers the zone, so the browser handles both clicks and drops. */
.drop-zone input {
  position: absolute;
  inset: 0;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
progress {
  width: 100%;
  height: 14px;
  overflow: hidden;
  border: 0;
  border-radius: var(--pill-radius);
  background: var(--border);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--border);
}
progress::-webkit-progress-value {
  border-radius: var(--pill-radius);
  background: var(--success-fill);
  transition: width var(--duration);
}
progress::-moz-progress-bar {
  border-radius: var(--pill-radius);
  background: var(--success-fill);
}
.message,
.badge,
.tile {
  background: var(--tone-tint);
  color: var(--tone-text);
  font-weight: 700;
}
.message {
  padding: 12px 16px;
  border-radius: var(--tile-radius);
  font-weight: 600;
}
.message:empty {
  display: none;
}
.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  padding: 4px 12px;
  border-radius: var(--pill-radius);
  font-size: 0.875rem;
}
.tile {
  display: grid;
  place-items: center;
  width: 40px;
  height: 43px;
  border: solid var(--tone-fill);
  border-width: var(--border-width);
  border-radius: 12px;
  font-size: 20px;
}
.tile-large {
  width: 76px;
  height: 79px;
  border-radius: var(--tile-radius);
  font-size: 38px;
  rotate: -5deg;
}
.icon {
  width: 1em;
  height: 1em;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 3;
}
.icon-large {
  font-size: 36px;
  stroke-width: 2.5;
}
