.reservation-button {
  main > & {
    width: 100%;
    margin-top: 1.5rem;
  }

  .sheet > & {
    width: calc(100% - 2 * var(--gutter));
    margin: 0 var(--gutter) 1rem;
  }

  .identity & {
    min-height: 2rem;
    padding: 0;
    border: 0;
    background: none;
    box-shadow: none;
    color: var(--identity-color, var(--accent));
    font-size: 0.875rem;
  }
}

/* Keeps a focused field and its error clear of the pinned button. */
#reservation {
  scroll-padding-block: 4rem 8rem;
}

.field {
  min-width: 0;

  label {
    font-size: 0.875rem;
    font-weight: 600;
  }

  input,
  textarea {
    display: block;
    width: 100%;
    min-height: 2.75rem;
    margin-top: 0.25rem;
    padding: 0.5rem 0.75rem;
    border: 1px solid var(--control-line);
    border-radius: min(var(--radius), 0.75rem);
    background: var(--surface);
    color: inherit;
    font: inherit;
    appearance: none;
    resize: none;
  }

  [aria-invalid="true"] {
    border-color: var(--error);
    box-shadow: 0 0 0 1px var(--error);
  }

  :focus-visible {
    outline-offset: 1px;
  }
}

.field-row {
  display: flex;
  flex-wrap: wrap;
  column-gap: 0.75rem;
  margin-top: -1rem;

  /* The margin separates wrapped fields. A row gap would also precede an empty callout. */
  .field {
    flex: 1 1 9rem;
    margin-top: 1rem;
  }

  .callout {
    width: 100%;
    margin-top: 0.5rem;

    &:empty {
      margin: 0;
      padding: 0;
    }
  }
}

.error {
  width: 100%;
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;

  .field &:not(:empty) {
    margin-top: 0.375rem;
  }
}

.callout {
  display: grid;
  gap: 0.375rem;
  padding: 0.75rem 0.875rem;
  border-radius: var(--radius);
  background: var(--tint);
  font-size: 0.9375rem;
  white-space: pre-line;

  a {
    text-decoration: underline;
  }
}

.reservation-status {
  display: grid;
  gap: 0.875rem;
  max-width: 28rem;
  margin: 1rem auto;

  [role="status"],
  small {
    text-align: center;
  }

  svg {
    color: var(--accent);
    font-size: 2rem;
  }

  dl div,
  form {
    display: flex;
    gap: 1rem;
    align-items: baseline;
    justify-content: space-between;
    padding: 0.5rem 0;
    border-bottom: 1px solid var(--line);
  }

  dt,
  small {
    color: var(--muted);
    overflow-wrap: normal;
  }

  dd {
    font-weight: 600;
    text-align: end;
  }

  summary {
    width: 100%;

    &::-webkit-details-marker {
      display: none;
    }
  }
}
