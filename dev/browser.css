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
