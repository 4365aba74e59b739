.masthead {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

.cover {
  width: 100%;
  height: min(38vw, 20rem);
  background: var(--tint);
}

.identity {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: var(--identity-align, center);
  width: calc(min(100%, var(--page-width)) - 2 * var(--gutter));
  margin: 0 auto;
  padding: 1.5rem 0 0.75rem;
  text-align: var(--identity-align, center);

  h1 {
    margin-bottom: 0.375rem;
    font-size: clamp(1.9rem, 10vw, 3rem);

    &.is-long {
      font-size: clamp(1.125rem, 6.5vw, 2rem);
    }
  }
}

/* The white backing keeps a dark logo with a transparent background visible in dark mode. */
.logo {
  min-width: 64px;
  max-width: 192px;
  height: 64px;
  margin-bottom: 0.625rem;
  border-radius: var(--logo-radius, var(--radius));
  background: #fff;
  object-fit: contain;

  .cover + .identity & {
    position: relative;
    z-index: 1;
    margin-top: calc(-1 * var(--logo-overlap, 3.5rem));
    box-shadow: 0 0 0 4px var(--logo-ring, var(--background));
  }
}

.contact,
.hours {
  color: var(--identity-color, var(--muted));
  font-size: 0.875rem;
  font-style: normal;
}

.contact {
  display: flex;
  flex-wrap: wrap;
  gap: 0 0.875rem;
  align-items: center;
  justify-content: var(--identity-align, center);

  a {
    padding: 0.25rem 0;
    text-decoration: underline 1px;
    text-underline-offset: 0.2em;
  }
}

.masthead-actions {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1rem;
  align-items: start;
  justify-content: var(--identity-align, center);
}

.hours {
  summary {
    display: inline-flex;
    gap: 0.25rem;
    align-items: center;
    min-height: 2rem;
    cursor: pointer;

    &::-webkit-details-marker {
      display: none;
    }
  }

  &[open] svg {
    transform: scaleY(-1);
  }

  dl {
    display: grid;
    grid-template-columns: auto auto;
    gap: 0.25rem 1.25rem;
    padding: 0.25rem 0 0.5rem;
    text-align: start;
  }

  dd bdi {
    display: block;
  }
}

.identity :focus-visible {
  outline-offset: 2px;
}
