/* A roadside diner: a chequered floor, a lit sign, ribbons, outlines and hard shadows. */
@import "../shared/pill-navigation.css";

:root {
  --radius: 0.875rem;
  --control-radius: 1.5rem;
  --logo-radius: 32px;
  --logo-overlap: 3.75rem;
  --logo-ring: var(--text);
  --row-direction: row;
  --row-rule: 3px dotted var(--line);
  --card-border: 2px solid var(--text);
  --card-shadow: 4px 4px var(--brand);
  --name-font: var(--display-weight) 1.0625rem/1.3 var(--display-font);
}

.masthead {
  background: var(--brand);

  &::after {
    content: "";
    height: 24px;
    background: repeating-conic-gradient(#161616 0 25%, #fff 0 50%) 0 0 / 24px 24px;
  }
}

.identity {
  margin-block: 1.5rem;
  padding: 1.625rem 1.5rem 1.125rem;
  border: 3px solid var(--text);
  border-radius: 2.25rem;
  outline: 5px dotted var(--accent);
  outline-offset: -14px;
  background: var(--surface);
  box-shadow: 0 6px #0005;

  .cover + & {
    margin-top: -2.25rem;
  }

  h1 {
    color: var(--accent);
    transform: rotate(-2deg);
  }
}

.banner,
.layout-list .photo {
  border: 2px solid var(--text);
}

.toolbar {
  border-bottom: 2px solid;
}

.category h2 {
  width: fit-content;
  margin-inline: auto;
  padding: 0.5rem min(2.25rem, 9vw);
  background: var(--brand);
  clip-path: polygon(0 0, 100% 0, calc(100% - 1rem) 50%, 100% 100%, 0 100%, 1rem 50%);
  color: var(--on-brand);
  --heading-size: 1.25rem;
  letter-spacing: 0.04em;
  text-align: center;
  text-transform: uppercase;
}

.price {
  font-family: var(--display-font);
  font-weight: var(--display-weight);
}
