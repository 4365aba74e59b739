.scroller {
  position: relative;
  display: flex;
  overflow-x: auto;
  scrollbar-width: none;

  &::-webkit-scrollbar {
    display: none;
  }
}

nav.scroller > :not(svg) {
  display: grid;
  flex: none;
  place-content: center;
  min-width: 2.75rem;
  max-width: 100%;
  min-height: 2.75rem;
  padding: 0 0.75rem;
}

.languages {
  align-items: center;
  max-width: var(--page-width);
  margin: auto;
  padding: 0 var(--gutter);
  color: var(--muted);
  font: 0.8125rem var(--interface-font);

  [aria-current] {
    color: var(--text);
    font-weight: 600;
    text-decoration: underline 2px var(--accent);
    text-underline-offset: 0.45em;
  }
}

.menus {
  margin-top: 0.75rem;
  border-radius: var(--control-radius);
  background: var(--tint);
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.2;
  text-align: center;

  &.scroller > * {
    flex-grow: 1;
    max-width: 70%;
    padding-block: 0.25rem;
    border-radius: inherit;
  }

  [aria-current] {
    background: var(--brand);
    color: var(--on-brand);
  }

  > span {
    color: var(--muted);
  }

  small {
    font-size: 0.6875rem;
    font-weight: 400;
  }
}

.toolbar {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  align-items: center;
  min-height: 3.25rem;
  margin: 0.25rem calc(-1 * var(--gutter)) 0;
  padding: 0 6px;
  border-bottom: 1px solid var(--line);
  background: var(--background);
}

/* An icon until it has the focus or a query. It then replaces the category links. */
.search {
  position: relative;
  flex: 0 0 44px;

  svg {
    position: absolute;
    inset-block: 0;
    margin: auto 12px;
    font-size: 16px;
    pointer-events: none;
  }

  input {
    display: block;
    width: 0;
    min-width: 100%;
    min-height: 2.75rem;
    padding-inline-start: 44px;
    border-radius: var(--control-radius);
    outline-offset: -2px;
    appearance: none;
  }

  &:has(:focus, input:not(:placeholder-shown)) {
    flex-grow: 1;

    input {
      padding-inline-end: 0.5rem;
      background: var(--surface);
    }

    + .categories:not(:focus-within) {
      flex-grow: 0;
    }
  }
}

/* The field lies within the scroll padding, so each keystroke would scroll the page. */
:root:has(#query:focus) {
  scroll-padding-top: 0;
}

.categories {
  flex: 1;
  align-self: stretch;
  color: var(--muted);
  font-size: 0.9375rem;

  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  [aria-current] {
    box-shadow: inset 0 -2px var(--accent);
    color: var(--accent);
  }
}

.filter-button {
  position: relative;
  flex: none;
  flex-direction: column;
  gap: 0;
  margin-inline-start: 6px;
  padding-inline: 12px 6px;
  border-inline-start: 1px solid var(--line);
  font: 600 0.6875rem/1.3 var(--interface-font);

  svg {
    font-size: 1.125rem;
  }

  .count {
    position: absolute;
    inset-inline-end: 0;
    top: 0;
    font-size: inherit;
  }
}

.search-status {
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
  white-space: pre-line;
  scroll-margin-top: 3.25rem;

  &:not(:empty) {
    padding-top: 1rem;
  }
}
