/* A food-truck poster: a block of colour, huge capitals, heavy rules, price stickers. */
:root {
  --gutter: min(1rem, 4vw);
  --radius: 0px;
  --identity-align: start;
  --logo-ring: var(--brand);
  --photo-size: min(6.5rem, 27vw);
  --row-padding: 0.75rem;
  --row-rule: 2px solid var(--text);
  --card-border: 3px solid var(--text);
  --name-font: var(--display-weight) 1.25rem/1.25 var(--display-font);
}

.masthead {
  --identity-color: var(--on-brand);
  background: var(--brand);
  color: var(--on-brand);

  &::after {
    content: "";
    height: 14px;
    background: repeating-linear-gradient(-45deg, currentColor 0 10px, #0000 0 20px);
  }
}

.cover {
  clip-path: polygon(0 0, 100% 0, 100% 100%, 0 86%);

  + .identity {
    padding-top: 0;
  }
}

.identity {
  font-weight: 600;

  h1 {
    font-size: clamp(2.25rem, 15vw, 5.5rem);
    line-height: var(--heading-leading, 1.05);
  }
}

h1,
h2,
h3,
.categories,
.banner strong {
  text-transform: uppercase;
}

.banner {
  background: var(--text);
  color: var(--background);
}

.menus,
.layout-list .photo {
  border: 2px solid var(--text);
}

.toolbar {
  margin-top: 0.75rem;
  border-block: 3px solid;
}

.categories {
  color: inherit;
  font: var(--display-weight) 1rem var(--display-font);

  [aria-current] {
    background: var(--brand);
    box-shadow: none;
    color: var(--on-brand);
  }
}

.category {
  padding-top: 1.5rem;

  h2 {
    width: fit-content;
    padding: 0.25rem 0.625rem 0.375rem;
    background: var(--text);
    box-shadow: 5px 5px var(--brand);
    color: var(--background);
    --heading-size: 2rem;
  }
}

.price b {
  padding: 0 0.375rem;
  background: var(--brand);
  color: var(--on-brand);
  font-family: var(--display-font);
  font-weight: var(--display-weight);
  transform: rotate(-2deg);
}

.variants li + li {
  margin-top: 0.25rem;
}
