.banners {
  gap: 0.625rem;
  margin: 0 calc(-1 * var(--gutter));
  padding: 0 var(--gutter);
  scroll-padding: var(--gutter);
  scroll-snap-type: x mandatory;
}

.banner {
  display: flex;
  flex: 1 0 min(86%, 24rem);
  margin-top: 0.75rem;
  overflow: hidden;
  border-radius: var(--radius);
  background: var(--brand);
  color: var(--on-brand);
  scroll-snap-align: start;

  div {
    display: grid;
    flex: 1;
    align-content: center;
    padding: 0.5rem 1rem;
  }

  strong {
    font: var(--display-weight) 1.1875rem / var(--heading-leading, 1.2) var(--display-font);
  }

  time {
    min-height: 1.45em;
    font-size: 0.8125rem;
    font-variant-numeric: tabular-nums lining-nums;
  }

  img {
    width: 30%;
    contain: size;
  }
}

.age-gate {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  align-items: center;
  margin-top: 0.75rem;
  padding: 0.5rem 0.75rem;
  border-radius: var(--radius);
  background: var(--tint);

  p {
    flex: 99 1 11rem;
    font-size: 0.8125rem;
    line-height: 1.35;
  }

  strong {
    display: block;
  }

  div {
    display: flex;
    gap: 0.5rem;
  }

  div,
  button {
    flex-grow: 1;
  }
}
