@font-face {
  font-family: Lato;
  font-weight: 700;
  src: url('@expo-google-fonts/lato/700Bold/Lato_700Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  touch-action: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
}

.pane {
  position: absolute;
}

.pane-canvas {
  position: absolute;
  transform-origin: top left;
}

/* The keyboard's crosshair and instructions. */
.pane:focus-visible::after {
  content: attr(aria-label);
  position: absolute;
  inset: var(--content-inset);
  display: grid;
  place-items: center;
  padding: 64px 56px 0;
  font: 700 14px Lato;
  text-align: center;
  background:
    linear-gradient(currentColor, currentColor) center / 24px 2px no-repeat,
    linear-gradient(currentColor, currentColor) center / 2px 24px no-repeat;
  filter: drop-shadow(0 0 1px var(--halo-color)) drop-shadow(0 0 1px var(--halo-color)) drop-shadow(0 0 2px var(--halo-color));
  outline: 2px solid;
  outline-offset: -4px;
  pointer-events: none;
}
