.products {
  display: grid;
}

.product {
  flex-direction: column;
  overflow: hidden;
  border: var(--card-border);
  border-radius: var(--radius);
  background: var(--card-background, var(--surface));
  box-shadow: var(--card-shadow);
}

.photo {
  width: 100%;
}
