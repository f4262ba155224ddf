body {
  margin: 0;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

section {
  position: relative;
  background: white;
}

section + section {
  margin-top: 8px;
}

canvas {
  position: absolute;
  width: 100%;
  height: 100%;
  pointer-events: none;
}
