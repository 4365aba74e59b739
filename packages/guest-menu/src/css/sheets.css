html:has(dialog[open]) {
  overflow: hidden;
}

.sheet {
  width: min(100%, 34rem);
  max-width: none;
  max-height: 94%;
  margin: auto auto 0;
  border: 0;
  border-radius: var(--radius) var(--radius) 0 0;
  background: var(--background);
  color: inherit;
  overscroll-behavior: contain;

  &::backdrop {
    background: #000a;
  }

  .details {
    gap: 0.625rem;
  }

  .description,
  .price {
    font-size: 1.0625rem;
  }

  .allergens {
    padding: 0.75rem 0.875rem;
    border-radius: var(--radius);
    background: var(--tint);
    color: var(--text);
    font-size: 0.9375rem;
  }
}

/* A sheet covers the page's own out-of-date warning, so the product view repeats it. */
.sheet .toast {
  margin: 0 var(--gutter) 1rem;

  body:not(:has(#offline)) & {
    display: none;
  }
}

/* Pinned controls are sized in pixels, so that large text leaves room for the content. */
.sheet-close {
  position: sticky;
  top: 0;
  z-index: 2;
  height: 0;
  text-align: end;

  button {
    min-width: 44px;
    min-height: 44px;
    margin: 10px;
    border-radius: 50%;
    background: var(--surface);
    box-shadow: 0 0 0 1px var(--line);
    font-size: 16px;
  }
}

.sheet-body {
  display: grid;
  grid-template-columns: 100%;
  gap: 1rem;
  padding: 1.125rem var(--gutter);

  > h2,
  .gallery:empty + & .details > .priced {
    padding-inline-end: 44px;
  }

  > p {
    color: var(--muted);
    font-size: 0.875rem;
  }
}

.sheet-actions {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px var(--gutter);
  border-top: 1px solid var(--line);
  background: var(--background);

  .button {
    min-height: 44px;
  }

  .is-primary {
    flex-grow: 1;
  }
}

.options {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
  min-width: 0;
  border: 0;

  legend {
    margin-bottom: 0.5rem;
    font-weight: 600;
  }

  label {
    font-weight: 400;
  }

  label:has(:checked) {
    background: var(--tint);
    box-shadow: 0 0 0 1px var(--accent);
  }

  input {
    flex: none;
    width: 1.125rem;
    height: 1.125rem;
    accent-color: var(--accent);
    outline-offset: 2px;
  }
}

.shortlist li {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  align-items: center;
  padding: 0.625rem 0;
  border-top: 1px solid var(--line);

  p {
    flex: 1 1 8rem;
    min-width: 0;
  }

  .stepper {
    display: flex;
    align-items: center;
  }

  strong {
    display: block;
    font-size: 1.25rem;
    line-height: 1.25;
  }

  &.is-unavailable strong {
    text-decoration: line-through;
  }

  small {
    color: var(--muted);
  }

  output {
    min-width: 2.25rem;
    font-size: 1.25rem;
    text-align: center;
  }
}

@media (min-width: 40rem) {
  .sheet {
    margin: auto;
    border-radius: var(--radius);
  }
}

@media (prefers-reduced-motion: no-preference) {
  .sheet {
    animation: slide-in 0.22s ease-out;
  }
}

@keyframes slide-in {
  from {
    transform: translateY(3rem);
  }
}
