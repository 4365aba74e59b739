/* A beach hut: a striped awning, waves, photos shaped like pebbles. */
@import "../shared/pill-navigation.css";

:root {
  --radius: 1rem;
  --control-radius: 0.875rem;
  --logo-radius: 32px;
  --logo-ring: var(--tint);
  --photo-size: min(6.5rem, 26vw);
  --photo-radius: 58% 42% 52% 48% / 48% 56% 44% 52%;
  --row-padding: 1.125rem;
  --card-border: 0;
  --card-shadow: 0 3px var(--brand-translucent);
  --name-font: var(--display-weight) 1.0625rem/1.35 var(--display-font);
}

.masthead {
  padding-bottom: 1rem;
  background: var(--tint);
  mask:
    linear-gradient(#000 0 0) 0 0 / 100% calc(100% - 11px) no-repeat,
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 60 12'%3E%3Cpath d='M0 0v6q15 11 30 0t30 0V0z'/%3E%3C/svg%3E")
      0 100% / 60px 12px repeat-x;

  &::before {
    content: "";
    z-index: 1;
    height: 52px;
    background: linear-gradient(90deg, var(--brand) 50%, #fff 0) 0 0 / 72px;
    mask:
      linear-gradient(#000 0 0) 0 0 / 100% 34px no-repeat,
      radial-gradient(circle at 50% 34px, #000 17.5px, #0000 18px) 0 0 / 36px;
  }
}

.cover {
  height: min(48vw, 22rem);
  margin-top: -52px;
}

h1,
.category h2 {
  color: var(--accent);
  letter-spacing: -0.03em;
}

.category h2::after {
  content: "";
  display: block;
  width: 96px;
  height: 8px;
  margin-top: 0.5rem;
  background: currentColor;
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 8'%3E%3Cpath d='M-12 4q6-5 12 0t12 0 12 0 12 0' fill='none' stroke='red' stroke-width='2.5'/%3E%3C/svg%3E")
    0 0 / 24px 8px;
}

.layout-list .product:nth-child(even) {
  --row-direction: row;
  --photo-radius: 44% 56% 46% 54% / 56% 46% 54% 44%;
}
