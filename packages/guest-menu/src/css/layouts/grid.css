@import "../shared/card-frame.css";

.products {
  --estimated-height: 11rem;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, max(8rem, 31%)), 1fr));
  gap: 0.75rem;
}

.photo {
  aspect-ratio: var(--photo-ratio);
}

.product {
  .details {
    padding: 0.75rem var(--card-padding, 0.6875rem);

    > .priced {
      --name-wrap: anywhere;
      display: grid;
      gap: 0.25rem;
      justify-items: var(--text-align, start);

      .price::before {
        content: none;
      }
    }

    h3 {
      font-size: clamp(0.875rem, 4.2vw, 1.0625rem);
    }
  }

  /* The product view has the whole text. */
  @media screen {
    .description {
      display: -webkit-box;
      overflow: hidden;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: 5;
    }
  }

  .description,
  .variants {
    font-size: 0.8125rem;
  }

  .facts,
  .allergens {
    font-size: 0.75rem;
  }
}

/* On a phone's two columns, a last tile without a photo fills its row. */
@media (max-width: 27rem) {
  .product:last-child:nth-child(odd):not(:has(.photo)) {
    grid-column: 1 / -1;
  }
}
