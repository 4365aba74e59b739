@import "../shared/card-frame.css";

.products {
  --estimated-height: 22rem;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 18rem), 1fr));
  gap: 1.125rem;
}

.photo {
  aspect-ratio: 16 / 10;
}

.product .details {
  padding: 1rem var(--card-padding, 1rem) 1.125rem;
}
