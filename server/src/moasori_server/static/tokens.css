/* The app's theme. Each light-dark() pair is the light value, then the dark one. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f5f9fe, #101828);
  --surface: light-dark(#ffffff, #1a2539);
  --border: light-dark(#d9e4f0, #31405a);
  --text: light-dark(#16213a, #f1f5fb);
  --secondary-text: light-dark(#566279, #a5b2c8);
  --text-on-fill: #16213a;
  --brand-fill: #22aef5;
  --brand-text: light-dark(#0a6a9c, #6ccbfb);
  --brand-tint: light-dark(#e2f4fe, #14354d);
  --success-fill: #5fd012;
  --success-edge: #48a408;
  --tile-radius: 18px;
  --card-radius: 24px;
  --pill-radius: 999px;
  --border-width: 2px 2px 5px;
  --duration: 120ms;
}
.tone-brand {
  --tone-fill: var(--brand-fill);
  --tone-text: var(--brand-text);
  --tone-tint: var(--brand-tint);
}
.tone-success {
  --tone-fill: var(--success-fill);
  --tone-text: light-dark(#2d7306, #8fe354);
  --tone-tint: light-dark(#eafbdc, #1f3a1a);
}
.tone-danger {
  --tone-fill: #ff6259;
  --tone-text: light-dark(#b3261e, #ff9a93);
  --tone-tint: light-dark(#ffe9e7, #472225);
}
.tone-warning {
  --tone-fill: #ffb524;
  --tone-text: light-dark(#875000, #ffcb66);
  --tone-tint: light-dark(#fff3d9, #41331a);
}
.tone-vowel {
  --tone-fill: #a678f5;
  --tone-text: light-dark(#6534b8, #c9abff);
  --tone-tint: light-dark(#f1e9ff, #33265a);
}
@media (prefers-reduced-motion: reduce) {
  :root {
    --duration: 0ms;
  }
}
