/* Appended after the style and the theme: black on white, two columns, no controls or photos. */
@media print {
  @page {
    margin: 16mm;
  }

  html {
    color-scheme: light;
    font-size: 9.5pt;
  }

  *,
  ::before,
  ::after {
    background: none !important;
    box-shadow: none !important;
    color: #000 !important;
    text-shadow: none !important;
    content-visibility: visible !important;
  }

  nav,
  dialog,
  .cover,
  .photo,
  .banners,
  .search-status,
  .toolbar,
  .age-gate,
  .overlay,
  .button,
  .hours summary,
  .reservation-button,
  .masthead::before,
  .masthead::after {
    display: none !important;
  }

  html:has(dialog[open]) {
    overflow: visible;
  }

  .hours::details-content {
    content-visibility: visible;
  }

  main {
    max-width: none;
    padding: 0;
  }

  .masthead .identity {
    margin-top: 0 !important;
  }

  .menu {
    columns: 2;
    column-gap: 10mm;
    margin-top: 6mm;
  }

  /* Paper has no product view to tell "not declared" from "none". */
  .menu:has(.allergens:not(.is-status)) .is-status {
    display: block;
  }

  .badges > * {
    border: 1px solid #999;
  }

  .category h2 {
    break-after: avoid;
  }

  .menu .products {
    display: block;
    margin: 0;
    padding: 0;
  }

  .menu .product {
    padding: 0.5rem 0;
    border: 0;
    border-radius: 0;
    break-inside: avoid;

    .details {
      padding: 0;
    }
  }
}
