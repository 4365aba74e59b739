button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

::placeholder {
  color: var(--muted);
  opacity: 1;
}

button,
.button {
  display: inline-flex;
  gap: 0.4rem;
  align-items: center;
  justify-content: center;
  min-width: 2.75rem;
  min-height: 2.75rem;
  cursor: pointer;

  &:active {
    opacity: 0.7;
  }
}

.button {
  padding: 0.375rem 0.875rem;
  border: 1px solid var(--control-line);
  border-radius: var(--control-radius);
  background: var(--surface);
  color: var(--text);
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.2;

  &.is-primary {
    border-color: var(--brand);
    background: var(--brand);
    color: var(--on-brand);
  }
}

.count {
  min-width: 1.5em;
  padding: 0 0.4em;
  border-radius: 1em;
  background: var(--text);
  color: var(--background);
  font: 600 0.8125rem/1.5 var(--interface-font);

  &:empty {
    display: none;
  }

  .is-primary & {
    background: var(--on-brand);
    color: var(--brand);
  }
}

.overlay {
  position: fixed;
  inset: auto var(--gutter) 1rem;
  z-index: 3;
  display: grid;
  justify-items: center;
  pointer-events: none;

  > button {
    margin-top: 0.5rem;
    box-shadow: 0 4px 20px #0005;
    pointer-events: auto;
  }
}

.toast {
  display: flex;
  gap: 0.75rem;
  align-items: center;
  justify-content: space-between;
  margin-top: 0.5rem;
  padding: 0.625rem 1rem;
  border-radius: var(--radius);
  background: var(--text);
  color: var(--background);
  font-size: 0.875rem;
  pointer-events: auto;

  button {
    flex: none;
  }
}

[aria-busy] {
  opacity: 0.5;
}
