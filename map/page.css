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
