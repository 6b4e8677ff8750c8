/* A phone draws no scroll bar track and no outline around a focused input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A pinch does not zoom a phone's whole screen. */
html {
  touch-action: pan-x pan-y;
}

/* A phone does not scale icons with the text size. */
[style*='ionicons'] {
  text-size-adjust: 100%;
}

/* react-native-web ignores the header's maxFontSizeMultiplier. */
html[style*='200%'] [data-testid='header-titles'] {
  text-size-adjust: 140%;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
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

#root:has(#phone) {
  align-items: center;
  justify-content: center;
  background: #dee4ee;
}

#phone {
  width: 390px;
  height: min(844px, 96vh);
  border: 0;
  border-radius: 28px;
}

/* A phone keeps the layout of the screens below the top one, and so their scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
