@import "./document.css";
@import "./masthead.css";
@import "./navigation.css";
@import "./banners.css";
@import "./products.css";
@import "./controls.css";
@import "./sheets.css";
@import "./gallery.css";
