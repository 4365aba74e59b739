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

.search {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin: 0.75rem 0 0.375rem;
  scroll-margin-top: -2.75rem;

  label {
    display: flex;
    flex: 1 1 9rem;
    gap: 0.5rem;
    align-items: center;
    padding-inline: 0.75rem 0.5rem;
    border: 1px solid var(--control-line);
    border-radius: var(--control-radius);
    background: var(--surface);

    &:focus-within {
      outline: 2px solid var(--accent);
    }
  }

  input {
    flex: 1;
    width: 0;
    min-height: 2.75rem;
    outline: 0;
    text-overflow: ellipsis;
  }
}

.toolbar {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  align-items: center;
  margin: 0 calc(-1 * var(--gutter));
  border-bottom: 1px solid var(--line);
  background: var(--background);
}

.categories {
  flex: 1;
  padding: 0 0.5rem;
  color: var(--muted);
  font-size: 0.9375rem;

  [aria-current] {
    box-shadow: inset 0 -2px var(--accent);
    color: var(--accent);
  }
}

.search-status {
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;

  &:not(:empty) {
    padding-top: 1rem;
  }
}
