/* Defaults of the properties that a style overrides. design/page-css.ts sets colours and fonts. */
:root {
  --gutter: min(1.25rem, 5vw);
  --page-width: 44rem;
  --radius: 0.5rem;
  --control-radius: var(--radius);
  --photo-size: min(6rem, 25vw);
  --photo-radius: var(--radius);
  --photo-ratio: 1;
  --row-padding: 1rem;
  --row-rule: 1px solid var(--line);
  --card-border: 1px solid var(--line);
  --card-shadow: none;
  background: var(--background);
  scroll-padding-block: 3.5rem 5rem;
  -webkit-text-size-adjust: 100%;
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  color: var(--text);
  font: 1rem/1.45 var(--body-font);
  font-synthesis: weight;
  overflow-wrap: anywhere;
}

/* Letter spacing breaks the joins of these scripts, and they need taller lines. */
:lang(ar),
:lang(fa),
:lang(hi),
:lang(th) {
  --heading-leading: 1.5;
  letter-spacing: 0 !important;
}

main {
  max-width: var(--page-width);
  min-height: 70vh;
  margin: auto;
  padding: 0 var(--gutter) 6rem;
}

h1,
h2 {
  font-family: var(--display-font);
  font-weight: var(--display-weight);
  line-height: var(--heading-leading, 1.12);
  text-wrap: balance;
}

/* With large text on a narrow screen, a heading at its full size would break inside words. */
.category h2,
.sheet h2 {
  font-size: clamp(1.125rem, 10vw, var(--heading-size, 1.625rem));
}

ul {
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

img {
  display: block;
  max-width: 100%;
  object-fit: cover;
}

svg {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid currentColor;
  outline-offset: -4px;
}

[tabindex="-1"]:focus {
  outline: 0;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.notice {
  display: grid;
  gap: 1rem;
  align-content: center;
  justify-items: center;
  min-height: 55vh;
  padding: 2rem 0;
  text-align: center;
  text-wrap: balance;

  svg {
    color: var(--accent);
    font-size: 4rem;
    stroke-width: 0.75;
  }

  p {
    max-width: 22rem;
    color: var(--muted);
  }
}
