:root {
  color-scheme: light dark;
  background: light-dark(#f7f8fc, #0c0e18);
  color: light-dark(#131726, #f2f3f9);
  font:
    15px -apple-system,
    Inter,
    Roboto,
    system-ui,
    sans-serif;
}
header {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  padding: 4px 12px;
}
h1 {
  margin: 0;
  font-size: 17px;
  font-weight: 600;
}
header :is(select, button) {
  height: 44px;
  padding: 0 4px;
  border: 0;
  background: light-dark(#f7f8fc, #0c0e18);
  color: light-dark(#4350dd, #97a0ff);
  font: inherit;
}
header select {
  justify-self: start;
  field-sizing: content;
}
header button {
  justify-self: end;
}
textarea {
  flex: 1;
  min-height: 0;
  padding: 8px 20px;
  border: 0;
  background: none;
  color: inherit;
  caret-color: light-dark(#4350dd, #97a0ff);
  font-size: 17px;
  line-height: 1.5;
  resize: none;
}
textarea[name='Password'] {
  -webkit-text-security: disc;
}
p {
  margin: 0;
  padding: 48px 32px;
  background: light-dark(#dde0e9, #171a28);
  text-align: center;
}
.keyboard {
  user-select: none;
}
/* Lets the browser's inspector and Playwright reach a key. */
.keyboard [aria-label] {
  pointer-events: auto;
}

/* Linux otherwise takes monochrome emoji from its default text font. */
@font-face {
  font-family: ColorEmoji;
  src: local('Noto Color Emoji');
  unicode-range: U+200D, U+2190-2BFF, U+FE0F, U+1F000-E007F;
}
#root :is(textarea, [dir='auto']) {
  font-family:
    -apple-system, ColorEmoji, Inter, Roboto, system-ui, sans-serif !important;
}
