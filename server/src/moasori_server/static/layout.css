* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  gap: 28px;
  max-width: 1080px;
  min-height: 100vh;
  margin: auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Pretendard,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  word-break: keep-all;
}
h1,
h2 {
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.3;
}
footer {
  font-size: 0.875rem;
  text-align: center;
}
.secondary {
  color: var(--secondary-text);
  font-weight: 400;
}
.small {
  font-size: 0.875rem;
}
.centered {
  justify-items: center;
  text-align: center;
}
.visually-hidden {
  position: absolute;
  clip-path: inset(50%);
}
.masthead,
.account {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
}
.account {
  flex-grow: 1;
  justify-content: flex-end;
}
.logo {
  display: flex;
  gap: 4px;
}
.logo .tile:first-child {
  rotate: -5deg;
}
.logo .tile:last-child {
  rotate: 5deg;
}
.product-name {
  display: grid;
  font-size: 1.25rem;
  font-weight: 800;
  line-height: 1.3;
}
.product-name span {
  font-size: 0.875rem;
}
.card {
  display: grid;
  gap: 16px;
  padding: 24px;
  border: solid var(--border);
  border-width: var(--border-width);
  border-radius: var(--card-radius);
  background: var(--surface);
}
.narrow {
  max-width: 440px;
  margin: 4vh auto 0;
}
.columns {
  display: grid;
  align-items: start;
  gap: 24px;
}
@media (min-width: 800px) {
  .columns {
    grid-template-columns: 5fr 6fr;
  }
}
.upload-status {
  display: grid;
  grid-template-columns: 1fr auto auto;
  align-items: center;
  gap: 12px;
}
.empty-state {
  display: grid;
  gap: 8px;
  padding: 32px 16px;
}
.empty-state .tile {
  margin-bottom: 8px;
}
.import-list {
  display: grid;
  gap: 16px;
  padding: 0;
  list-style: none;
}
.import-list li {
  display: grid;
  gap: 6px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
.import-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: space-between;
  gap: 4px 12px;
}
