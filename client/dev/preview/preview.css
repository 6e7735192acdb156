/* Inter is the closest common font to the phones' system fonts. Inline font families still win. */
body [dir='auto'],
body input[class],
body textarea[class] {
  font-family: Inter, system-ui, sans-serif;
}

/* Fields draw their own focus ring. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

/*
 * A page cannot set env(safe-area-inset-*), so pad the element that measures those values with a
 * phone's status bar and home indicator.
 */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A browser, unlike a phone, scrolls a sheet's clipping container to reveal a focused field. */
div:has(> div > [data-testid='sheet-background']) {
  overflow: clip !important;
}

/*
 * Tailwind's base styles set an empty field's own colour to grey, which the accessibility scan then
 * measures instead of the placeholder's.
 */
#root :placeholder-shown {
  color: var(--placeholderTextColor);
}
