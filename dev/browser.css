/* React Native Web leaves a browser's focus ring and intrinsic width on a text field. */
input {
  min-width: 0;
  outline: none;
}

/* A phone keeps a covered screen laid out. Without a layout, its list measures every row as empty and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's navigation bar shortens its title to leave room for the buttons. */
div[style*='max-width']:has(> h1) {
  flex-shrink: 1;
}

div:has(> div[style*='max-width'] > h1) > div:last-child {
  min-width: max-content;
}
