/* A 1920s cocktail bar: a sunburst, spaced capitals, centred text, cut corners. */
:root {
  --radius: 0px;
  --text-align: center;
  --logo-overlap: 3.75rem;
  --logo-ring: var(--dark-background);
  --photo-size: 9.5rem;
  --photo-ratio: 3 / 2;
  --row-direction: column;
  --row-padding: 1.125rem;
  --row-rule: 0;
  --card-border: 1px solid var(--accent);
  --name-font: 600 0.9375rem/1.4 var(--body-font);
}

/* The masthead takes the dark theme's colours in both modes. */
.masthead {
  --identity-color: var(--dark-text);
  padding-bottom: 1.25rem;
  background: repeating-conic-gradient(from -88deg at 50% 100%, #fff1 0 4deg, #0000 0 8deg)
    var(--dark-background);
  color: var(--dark-accent);
}

.cover {
  margin-bottom: -4rem;
  mask: linear-gradient(#000 45%, #0000);
}

.identity {
  margin-top: 1.25rem;
  padding: 1.75rem 1.25rem 1rem;
  border: 1px solid;
  background: var(--dark-background);

  &::before {
    content: "";
    position: absolute;
    inset: -7px 6px;
    border: 1px solid;
    pointer-events: none;
  }

  h1 {
    font-size: clamp(1.5rem, 8.5vw, 3rem);
    letter-spacing: 0.14em;
    text-transform: uppercase;
  }
}

h1,
h2,
.banner strong {
  -webkit-text-stroke: 0.025em;
}

.categories,
.menus {
  font-size: 0.8125rem;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.menus small {
  letter-spacing: 0;
  text-transform: none;
}

.category h2 {
  color: var(--accent);
  letter-spacing: 0.16em;
  text-align: center;
  text-transform: uppercase;
}

.category + .category h2::before {
  content: "";
  display: block;
  width: 56px;
  height: 28px;
  margin: 0.5rem auto 0.875rem;
  border-bottom: 1px solid;
  border-radius: 28px 28px 0 0;
  background: repeating-conic-gradient(
    from -92.5deg at 50% 100%,
    currentColor 0 5deg,
    #0000 0 18deg
  );
}

.product {
  text-align: center;

  h3 {
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  .details {
    width: 100%;

    > .priced {
      --name-wrap: anywhere;
      display: grid;
      justify-items: center;
    }
  }

  .priced,
  .badges {
    justify-content: center;
  }

  .price {
    flex: none;

    &::before {
      content: none;
    }
  }
}

.layout-grid .product .details h3 {
  font-size: 0.8125rem;
  letter-spacing: 0.04em;
}

.layout-list .photo {
  align-self: center;
  clip-path: polygon(10% 0, 90% 0, 100% 15%, 100% 85%, 90% 100%, 10% 100%, 0 85%, 0 15%);
}
