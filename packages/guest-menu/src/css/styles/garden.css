/* A conservatory café: arched windows, a sprig of leaves, soft panels. */
@import "../shared/pill-navigation.css";

:root {
  --radius: 1.25rem;
  --control-radius: 1.5rem;
  --logo-radius: 32px;
  --photo-size: min(5.25rem, 22vw);
  --photo-ratio: 4 / 5;
  --photo-radius: 3rem 3rem 0.5rem 0.5rem;
  --row-rule: 0;
  --card-border: 0;
  --name-font: var(--display-weight) 1.125rem/1.25 var(--display-font);
}

.masthead {
  border-radius: 0 0 50% 50% / 0 0 2.5rem 2.5rem;
  background: linear-gradient(var(--background), var(--tint));
}

.cover {
  width: min(58%, 24rem);
  height: min(37vw, 15rem);
  margin: 0.75rem auto 0;
  border-radius: 13rem 13rem 1rem 1rem;
  outline: 1px solid var(--accent);
  outline-offset: 6px;
}

.identity {
  padding-bottom: 0.75rem;
}

h1,
.category h2 {
  color: var(--accent);
  letter-spacing: -0.01em;
}

.category h2 {
  --heading-size: 1.75rem;
  text-align: center;
}

.category + .category h2::before,
.identity:first-child h1:first-child::before {
  content: "";
  display: block;
  height: 28px;
  margin-bottom: 0.375rem;
  background: currentColor;
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 48 28'%3E%3Cpath d='M24 20c-6-6-5-14 0-20 5 6 6 14 0 20zM22 27C12 28 5 22 3 13c9 0 17 5 19 14zm4 0c10 1 17-5 19-14-9 0-17 5-19 14z'/%3E%3C/svg%3E")
    center / contain no-repeat;
}

.layout-list .product {
  margin-bottom: 0.625rem;
  padding-inline: 1rem;
  border-radius: var(--radius);
  background: var(--surface);
}

.layout-grid .product:has(.photo) {
  border-radius: 7rem 7rem var(--radius) var(--radius);
}
