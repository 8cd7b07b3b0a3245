:root {
  color-scheme: light dark;
  background: light-dark(#dde0e9, #1d2032);
  font:
    14px/1.4 -apple-system,
    Inter,
    system-ui,
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 28px;
  padding: 12px;
}
.phone {
  display: grid;
  place-items: center;
  padding: 22px 6px;
  border-radius: 32px;
  background: #131726;
  outline: 2px solid transparent;
}
.phone.foreground {
  outline-color: #7781f5;
}
.phone.notes {
  order: 1;
}
iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
aside {
  display: grid;
  gap: 8px;
  width: 250px;
}
h1 {
  margin: 0;
  font-size: 20px;
}
h2 {
  margin: 12px 0 0;
  font-size: 15px;
}
p {
  margin: 0;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
button,
form input {
  box-sizing: border-box;
  padding: 8px 12px;
  border: 1px solid #8885;
  border-radius: 10px;
  background: light-dark(white, #2b3048);
  font: inherit;
}
form input {
  width: 100%;
}
