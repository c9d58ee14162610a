/* On a narrow screen the app fills all but the strip that the dev panel folds into. */
:root {
  --strip: 24px;
  --phone-top: var(--strip);
  --phone-left: 0px;
  --phone-width: 100vw;
  --phone-height: calc(100dvh - var(--strip));
  --phone-radius: 0;
}

@media (min-width: 800px) {
  :root {
    --phone-width: 390px;
    --phone-height: min(844px, 100dvh - 48px);
    --phone-top: calc((100dvh - var(--phone-height)) / 2);
    --phone-left: calc(50vw - 375px);
    --phone-radius: 22px;
  }

  #app {
    box-shadow:
      0 0 0 9px #16282c,
      0 24px 60px #16282c66;
  }
}

body {
  margin: 0;
  background: #ccd8de;
  color: #1d2b2f;
  font:
    14px/1.45 system-ui,
    sans-serif;
}

/* The app, and each modal that react-native-web appends to the body, fill the phone. */
body > div {
  position: fixed;
  top: var(--phone-top);
  left: var(--phone-left);
  display: flex;
  width: var(--phone-width);
  height: var(--phone-height);
  border-radius: var(--phone-radius);
  contain: strict;
}

body > div:not(#app) {
  pointer-events: none;

  > * {
    pointer-events: auto;
  }
}

/* A covered screen is `display: none`, where a FlashList mounts every row and loses its place. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Stands in for the phone's own prompts. */
dialog {
  box-sizing: border-box;
  left: calc(var(--phone-left) + var(--phone-width) / 2 - 145px);
  width: 290px;
  margin-inline: 0;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: #f6f7f8;
  color: inherit;
  text-align: center;

  &::backdrop {
    background: #0005;
  }

  h2 {
    margin: 18px 16px 4px;
    font-size: 17px;
  }

  p {
    margin: 0 16px 16px;
    white-space: pre-line;
    overflow-wrap: anywhere;
  }

  button {
    display: block;
    width: 100%;
    min-height: 46px;
    border: 0;
    border-top: 1px solid #d3d8db;
    background: none;
    color: #0a5fc2;
    font: inherit;
    font-size: 16px;
    cursor: pointer;
    outline-offset: -3px;
  }
}
