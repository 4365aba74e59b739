/* A family table: a gingham cloth, a scalloped label, photos pinned like snapshots. */
:root {
  --radius: 0.375rem;
  --photo-radius: 1px;
  --row-rule: 1px dashed var(--control-line);
  --card-shadow: 0 2px 6px #0002;
  --name-font: var(--display-weight) 1.25rem/1.2 var(--display-font);
  --gingham:
    linear-gradient(90deg, var(--brand-translucent) 50%, #0000 0) 0 0 / var(--check) var(--check),
    linear-gradient(var(--brand-translucent) 50%, #0000 0) 0 0 / var(--check) var(--check);
  --check: 28px;
}

.masthead {
  padding: 1.75rem 0;
  background: var(--gingham);
}

.cover {
  width: calc(min(100%, var(--page-width)) - 3.5rem);
  margin: 0 auto -1.25rem;
  border: 6px solid #fff;
  box-shadow: 0 2px 8px #0005;
  transform: rotate(-2deg);
}

.identity {
  padding-inline: 1.25rem;
  border-radius: 1.5rem;
  outline: 1px solid var(--accent);
  outline-offset: -7px;
  background: var(--background);
  box-shadow: 0 2px 8px #0004;

  h1 {
    color: var(--accent);
  }
}

.categories {
  font: var(--display-weight) 1.0625rem var(--display-font);
}

.category h2 {
  color: var(--accent);
  --heading-size: 2rem;

  &::after {
    content: "";
    display: block;
    width: 78px;
    height: 18px;
    margin-top: 0.375rem;
    background: var(--gingham);
    background-size: 12px 12px;
  }
}

.photo {
  border: 5px solid #fff;
}

.layout-list {
  .photo {
    margin: 0.25rem 0.375rem;
    box-shadow: 0 1px 4px #0006;
    transform: rotate(2.5deg);
  }

  .product:nth-child(even) .photo {
    transform: rotate(-2deg);
  }
}
