/* A Japanese tavern: a split door curtain, wave crests, wooden menu tags, compact rows. */
:root {
  --radius: 3px;
  --logo-radius: 32px;
  --logo-overlap: 0.5rem;
  --logo-ring: #0000;
  --photo-size: min(6.5rem, 26vw);
  --photo-ratio: 4 / 3;
  --row-direction: row;
  --row-padding: 0.75rem;
}

.masthead {
  --identity-color: var(--on-brand);
  border-top: 8px solid #8a6238;
  background: var(--brand);
  color: var(--on-brand);

  /* The slits between the curtain's panels. */
  &::after {
    content: "";
    height: 2rem;
    background: linear-gradient(90deg, var(--background) 5px, #0000 0) -5px 0 / calc(25% + 1.25px);
  }
}

.cover {
  order: 1;
  height: min(32vw, 16rem);
  border-top: 5px solid var(--background);
}

.identity {
  padding-bottom: 0.25rem;

  h1 {
    letter-spacing: 0.06em;
  }

  /* A crest, where the venue has no logo. */
  h1:first-child::before {
    content: "";
    display: block;
    width: 56px;
    height: 56px;
    margin: 0 auto 0.75rem;
    border: solid;
    border-width: 6px 2px 3px 7px;
    border-radius: 50%;
  }
}

.categories {
  gap: 0.25rem;
  padding-block: 0.375rem;

  a {
    background: var(--tint);
    clip-path: polygon(8px 0, calc(100% - 8px) 0, 100% 8px, 100% 100%, 0 100%, 0 8px);
  }

  [aria-current] {
    background: var(--brand);
    box-shadow: none;
    color: var(--on-brand);
  }
}

.category h2 {
  display: flex;
  gap: 0.625rem;
  align-items: center;
  padding-bottom: 0.5rem;
  border-bottom: 2px solid var(--accent);
  --heading-size: 1.375rem;
  letter-spacing: 0.05em;

  &::before {
    content: "";
    flex: 0 0 18px;
    height: 18px;
    border-radius: 50%;
    background: #c8372d;
  }

  &::after {
    content: "";
    flex: 1;
    align-self: end;
    height: 16px;
    margin-bottom: -0.5rem;
    background: repeating-radial-gradient(
        circle at 50% 100%,
        #0000 0 3.5px,
        var(--accent) 4px 4.75px,
        #0000 5.25px
      )
      100% 0 / 32px 16px;
    mask: radial-gradient(circle at 50% 100%, #000 16px, #0000 0) 100% 0 / 32px 16px;
  }
}
