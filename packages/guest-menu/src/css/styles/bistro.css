/* A printed Parisian carte: double rules, dotted leaders, italic descriptions, round photos. */
:root {
  --radius: 2px;
  --logo-radius: 32px;
  --photo-size: min(5.25rem, 22vw);
  --photo-radius: 50%;
  --row-direction: row;
  --row-padding: 0.875rem;
  --row-rule: 0;
  --card-border: 3px double var(--control-line);
  --leader: 2px dotted var(--control-line);
  --name-font: var(--display-weight) 1.125rem/1.3 var(--display-font);
}

.identity {
  margin-block: 0.5rem 6px;
  padding-inline: 1rem;
  border: 4px double var(--accent);
  background: var(--background);
  box-shadow: 0 0 0 6px var(--background);

  .cover + & {
    margin-top: -2.5rem;
  }

  h1 {
    color: var(--accent);
  }
}

.categories {
  font-variant-caps: all-small-caps;
  font-size: 1.0625rem;
  letter-spacing: 0.07em;
}

.category h2 {
  display: flex;
  gap: 14px;
  align-items: center;
  color: var(--accent);
  text-align: center;

  &::before,
  &::after {
    content: "";
    /* With large text on a narrow screen, the name gets the width of these borders. */
    flex: 1 0 clamp(0px, 25vw - 4rem, 1rem);
    border-top: 4px double;
  }
}

.description,
.contact {
  font-style: italic;
}

.description {
  font-size: 1rem;
}

.price {
  color: inherit;
}
