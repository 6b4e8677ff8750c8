/* A phone draws no scroll bar track and no outline around a focused input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone does not scale icons with the text size. */
[style*='ionicons'] {
  text-size-adjust: 100%;
}

/* The stand-in for the in-app browser. */
dialog[open] {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  color-scheme: light dark;
}

dialog button {
  padding: 14px 20px;
  border: 0;
  font: 600 16px system-ui;
  text-align: left;
}

dialog iframe {
  flex: 1;
  border: 0;
}

/* On a desktop the app is a phone-sized column. The transform also confines fixed sheets to it. */
@media (min-width: 600px) {
  html {
    background: #dee4ee;
  }

  body {
    width: 400px;
    margin: auto !important;
    transform: translateZ(0);
  }

  dialog[open] {
    width: 400px;
  }
}

/* A phone keeps the layout of the screens below the top one, and so their scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
