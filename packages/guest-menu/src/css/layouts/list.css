.products {
  --estimated-height: 9rem;
}

.product {
  flex-direction: var(--row-direction, row-reverse);
  gap: 0.875rem;
  align-items: start;
  padding: var(--row-padding) 0;
  border-bottom: var(--row-rule);

  &:last-child {
    border-bottom: 0;
  }
}

.photo {
  width: var(--photo-size);
  aspect-ratio: var(--photo-ratio);
  border-radius: var(--photo-radius);
}
