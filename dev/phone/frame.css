/* On a narrow window the folded panel takes a strip of its own, so it covers nothing. */
body:has(.panel) {
  --strip: 32px;
  box-sizing: border-box;
  height: calc(100% - var(--strip));
  position: absolute;
  inset: var(--strip) 0 auto;
  /* The app's dialogs are fixed children of the body. A transform keeps them inside it. */
  transform: translate(0);
}

body > p {
  margin: 32px;
  font:
    17px system-ui,
    sans-serif;
}

/* A browser keeps its place when something is added above it, which hides the new thing. A phone does not. */
#root * {
  overflow-anchor: none;
}

#root {
  overflow: hidden;
}

.printer {
  position: absolute;
  width: 0;
  height: 0;
  border: 0;
  visibility: hidden;
}

/* On a wide window the body is the phone, and the panel stands beside it. */
@media (min-width: 860px) {
  html:has(.panel) {
    color-scheme: light dark;
    background: light-dark(#e4e6ea, #17191c);
  }

  body:has(.panel) {
    --screen: 390px;
    --beside: 350px;
    width: var(--screen);
    height: min(844px, 100% - 40px);
    inset: 0 auto 0 calc((100% - var(--screen) - var(--beside)) / 2);
    margin-block: auto;
    border-radius: 14px;
    box-shadow:
      0 0 0 9px #0c0d0f,
      0 0 0 10px #565b63;
  }

  body:has(.panel.tablet) {
    --screen: min(1024px, 100vw - var(--beside) - 48px);
  }

  body:has(.panel) #root {
    border-radius: inherit;
  }
}
