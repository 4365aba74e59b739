/* A tasting room: white space, hairlines, numbered courses, upright photos. */
:root {
  --gutter: min(1.5rem, 6vw);
  --radius: 0px;
  --identity-align: start;
  --logo-overlap: 0px;
  --photo-size: min(5.5rem, 23vw);
  --photo-ratio: 4 / 5;
  --row-padding: 1.5rem;
  --card-border: 0;
  --card-background: none;
  --card-padding: 0;
  --name-font: var(--display-weight) 1.1875rem/1.3 var(--display-font);
}

.identity {
  padding-top: 1rem;

  h1 {
    margin-bottom: 0.5rem;
    font-size: clamp(2.25rem, 13vw, 4.5rem);
    letter-spacing: -0.03em;
  }
}

.cover {
  order: 1;
  width: calc(min(100%, var(--page-width)) - 2 * var(--gutter));
  margin: auto;
}

.categories {
  font-family: var(--display-font);
}

.menu {
  counter-reset: category;
}

.category {
  padding-top: 3rem;
  counter-increment: category;

  h2 {
    display: flex;
    gap: 1rem;
    padding-bottom: 0.75rem;
    border-bottom: 1px solid;
    font-size: 0.9375rem;
    letter-spacing: 0.2em;
    text-transform: uppercase;

    &::before {
      content: counter(category, decimal-leading-zero) / "";
      flex: none;
      color: var(--accent);
    }
  }
}

.price {
  color: inherit;
  font-family: var(--display-font);
  font-weight: 400;
}

.description {
  font-size: 0.875rem;
  line-height: 1.6;
}

body:not(.layout-list) .product {
  border-bottom: var(--row-rule);
}
