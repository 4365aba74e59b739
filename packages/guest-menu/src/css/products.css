.category {
  padding-top: 2rem;
  scroll-margin-top: -0.5rem;

  &:first-child {
    padding-top: 1rem;
  }

  h2 {
    margin-bottom: 0.75rem;
    hyphens: auto;
  }
}

/* Lists and products outside the viewport skip layout, which keeps a long menu responsive. */
.products {
  margin: 0 calc(-1 * var(--gutter));
  padding: 0.25rem var(--gutter) 0.5rem;
  content-visibility: auto;
  contain-intrinsic-height: auto calc(var(--product-count) * var(--estimated-height));
}

.product {
  position: relative;
  display: flex;
  content-visibility: auto;
  contain-intrinsic-height: auto var(--estimated-height);

  /* Extends the name's link over the whole product. */
  a::after {
    content: "";
    position: absolute;
    inset: 0;
    z-index: 1;
    border-radius: var(--radius);
  }

  a:focus-visible {
    outline: 0;

    &::after {
      border: 2px solid var(--text);
    }
  }

  &.is-shortlisted h3::before {
    content: "✓ ";
    color: var(--accent);
  }
}

.photo {
  position: relative;
  flex: none;
  background: var(--tint);

  /* A model's poster is a square on a transparent background, and a crop would cut the dish. */
  &.is-poster {
    padding: 0.25rem;
    object-fit: contain;
  }

  /* Rendered only for an image that failed to load, where it covers the browser's icon. */
  &::after {
    content: "";
    position: absolute;
    inset: 0;
    background: inherit;
  }
}

.details {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.3125rem;
  min-width: 0;

  h3 {
    font: var(--name-font, 600 1.0625rem / 1.3 var(--body-font));
    hyphens: auto;
    hyphenate-limit-chars: 12 4 4;
  }
}

/* The name wraps beside its price. The price moves below before a word would break. */
.priced {
  display: flex;
  flex-wrap: wrap;
  gap: 0 0.375rem;
  align-items: baseline;

  > :first-child {
    flex: 999 1 min-content;
    min-width: 0;
    max-width: fit-content;
    overflow-wrap: var(--name-wrap, break-word);
  }

  &:has(s) > :first-child {
    flex-basis: auto;
  }
}

.price {
  display: flex;
  flex: 1 0 auto;
  flex-wrap: wrap;
  gap: 0 0.375rem;
  align-items: baseline;
  max-width: 100%;
  color: var(--accent);
  font-variant-numeric: lining-nums;
  font-weight: 600;

  /* The leader between a name and its price. */
  &::before {
    content: "";
    flex: 1;
    border-bottom: var(--leader, 0);
  }

  s {
    color: var(--muted);
    font-size: 0.8125rem;
    font-weight: 400;
  }

  b {
    font-weight: inherit;
  }
}

.description,
.variants {
  font-size: 0.9375rem;
}

.description,
.facts,
.allergens {
  color: var(--muted);
}

.description {
  white-space: pre-line;
}

.facts,
.allergens {
  font-size: 0.8125rem;
}

/* "None" and "not declared" appear in the product view and in print. */
.menu:not(.is-excerpt) .is-status {
  display: none;
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;
  margin: 0.125rem 0;
  font: 600 0.75rem/1.5 var(--interface-font);

  > * {
    padding: 0.0625rem 0.5rem;
    border-radius: var(--control-radius);
    background: var(--tint);
    color: var(--accent);
    font-weight: inherit;
  }

  strong {
    background: var(--text);
    color: var(--background);
  }
}

.is-sold-out {
  .photo {
    filter: grayscale(1);
    opacity: 0.55;
  }

  .details {
    --accent: var(--muted);
    --brand: var(--muted);
    --on-brand: var(--background);
    color: var(--muted);
  }
}
