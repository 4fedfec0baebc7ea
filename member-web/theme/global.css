:root {
  --height-tab-bar: 60px;
  --scroll-padding-bottom: 180px;
  color-scheme: light dark;
  font:
    400 16px/22px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  color: var(--color-text);
  background: var(--color-page);
  text-wrap-style: pretty;
  -webkit-tap-highlight-color: transparent;
  /* Keeps a focused control clear of the sticky header and footer. */
  scroll-padding: 64px 0 var(--scroll-padding-bottom);
}

*,
*::before,
*::after {
  box-sizing: border-box;
}
body,
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
fieldset,
legend {
  margin: 0;
  padding: 0;
  overflow-wrap: anywhere;
}
h1,
h2 {
  font-size: 20px;
  line-height: 28px;
}
h3 {
  font-size: 16px;
}
ul,
ol {
  list-style: none;
}
fieldset {
  min-width: 0;
  border: 0;
}
button,
input,
textarea,
select {
  font: inherit;
  color: inherit;
}
button {
  padding: 0;
  border: 0;
  background: none;
  text-align: inherit;
  text-wrap-style: inherit;
  cursor: pointer;
  touch-action: manipulation;
}
button:disabled {
  cursor: default;
}
a {
  color: inherit;
  text-decoration: none;
}
a:active,
button:enabled:active {
  opacity: 0.7;
}
:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}
/* Without these margins, focus on a sticky control would scroll the page by the padding above. */
header * {
  scroll-margin-top: -64px;
}
footer * {
  scroll-margin-bottom: calc(-1 * var(--scroll-padding-bottom));
}
/* A placeholder for the header until the first render. */
body:not(:has(div > *))::before {
  content: '';
  display: block;
  max-width: var(--width-content);
  height: 72px;
  margin: auto;
  background: var(--color-header);
}
html:has(dialog[open]) {
  overflow: hidden;
}

/* Page.module.css releases the sticky footer at this height. */
@media (height < 420px) {
  :root {
    --scroll-padding-bottom: 0px;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}
