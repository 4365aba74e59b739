/* Category navigation for the styles with rounded controls. */
.categories {
  padding-block: 0.375rem;
  font-weight: 600;

  a {
    border-radius: var(--control-radius);
  }

  [aria-current] {
    background: var(--text);
    box-shadow: none;
    color: var(--background);
  }
}
