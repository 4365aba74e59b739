@import "../shared/card-frame.css";

.products {
  --estimated-height: 11rem;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, max(8.5rem, 31%)), 1fr));
  gap: 0.75rem;
}

.photo {
  aspect-ratio: var(--photo-ratio);
}

.product {
  .details {
    padding: 0.75rem var(--card-padding, 0.6875rem);

    > .priced {
      flex-direction: column;
      gap: 0.25rem;
      align-items: var(--text-align, start);

      .price {
        flex-wrap: wrap;

        &::before {
          content: none;
        }
      }
    }

    h3 {
      font-size: 1rem;
    }
  }

  .variants .priced {
    flex-wrap: wrap;
  }

  .description,
  .variants {
    font-size: 0.8125rem;
  }

  .facts,
  .allergens {
    font-size: 0.75rem;
  }

  /* Without a photo, the text is the tile. */
  .details:first-child {
    justify-content: center;
    padding: 1.25rem 0.75rem;
    background: var(--tint);

    h3 {
      font-size: 1.125rem;
    }

    .badges span {
      background: var(--background);
    }
  }
}
