@import './fonts.css';
html,
body,
#phone {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}
#phone {
  display: flex;
  max-width: 440px;
  margin: auto;
}
/* As on iOS: a switch's thumb is white, and a sheet's backdrop takes no focus ring. */
:has(> input[role='switch']) > :nth-child(2) {
  background: #fff !important;
}
[aria-modal] :empty:not(input, textarea) {
  outline: none;
}

/* As on iOS, a multiline field starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}
