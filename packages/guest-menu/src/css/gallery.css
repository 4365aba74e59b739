.slides {
  background: var(--tint);
  scroll-snap-type: x mandatory;

  figure {
    position: relative;
    flex: 0 0 100%;
    height: min(82vw, 26rem, 60vh);
    background: center / cover;
    scroll-snap-align: center;
  }

  img,
  model-viewer {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
  }
}

/* The poster stays until the model has loaded, and returns if the viewer fails. */
.model {
  --progress-bar-color: none;

  img {
    object-fit: contain;
  }

  &.is-loaded img,
  &:not(.is-loaded) figcaption {
    visibility: hidden;
  }

  &:not(.is-loaded) model-viewer {
    opacity: 0;
  }

  figcaption {
    position: absolute;
    inset: 12px 64px auto;
    color: var(--muted);
    font-size: 0.75rem;
    text-align: center;
    pointer-events: none;
  }

  .button {
    position: absolute;
    inset: auto 0 0.75rem;
    width: fit-content;
    margin: auto;
  }
}

.thumbnails {
  display: flex;
  gap: 0.625rem;
  padding: 0.875rem var(--gutter) 0;

  button {
    align-items: end;
    width: 56px;
    height: 56px;
    overflow: hidden;
    border-radius: min(var(--radius), 0.75rem);
    background: var(--tint) center / cover;
    outline-offset: 4px;
  }

  [aria-current] {
    box-shadow:
      0 0 0 2px var(--background),
      0 0 0 4px var(--accent);
  }
}
