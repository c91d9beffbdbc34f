/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}
