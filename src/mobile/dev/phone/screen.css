@font-face {
  font-family: Lucide;
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}
textarea {
  field-sizing: content;
}

dialog,
input,
textarea,
[dir='auto']:not([style*='Lucide']) {
  font-family: -apple-system, Inter, Roboto, system-ui, sans-serif !important;
}

/* react-native-web ignores the system text size and a switch's thumb color when on. */
.large-text
  #root
  ~ div
  :is([dir='auto']:not([style*='Lucide']), input, textarea),
.large-text #root :is([dir='auto']:not([style*='Lucide']), input, textarea) {
  zoom: 2;
}
/* The limits that the app sets with maxFontSizeMultiplier and allowFontScaling. */
.large-text [role='heading'][style*='font-size: 25px'] {
  zoom: 1.56 !important;
}
.large-text [role='heading'][style*='font-size: 30px'],
.large-text [data-testid='stack-title'] {
  zoom: 1.3 !important;
}
.large-text :is(a[role='tab'], [data-testid='keyboard']) [dir='auto'],
.large-text [role='timer'][dir='auto'] {
  zoom: 1 !important;
}
div:has(> input[role='switch']) {
  zoom: 1.25;
}
div:has(+ input[role='switch']) {
  background-color: white !important;
}

dialog {
  width: 250px;
  padding: 18px 0 0;
  border: 0;
  border-radius: 16px;
  color-scheme: light dark;
  text-align: center;
}
dialog::backdrop {
  background: #0006;
}
dialog h2 {
  margin: 0 16px;
  font-size: 17px;
}
dialog p {
  max-height: 300px;
  margin: 6px 16px 16px;
  overflow: auto;
  font-size: 13px;
  white-space: pre-wrap;
}
dialog button {
  width: 100%;
  height: 44px;
  border: 0;
  border-top: 1px solid #8884;
  background: none;
  color: #0a7aff;
  font: inherit;
}
