/* React Native Web leaves a browser's focus ring and intrinsic width on a text field. */
input {
  min-width: 0;
  outline: none;
}
