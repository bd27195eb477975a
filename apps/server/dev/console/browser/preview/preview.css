.preview {
  justify-self: center;
  width: calc(414px * var(--scale));
  contain: size;
}

.phone {
  --bezel-color: #0b0e0d;
  --rim-color: #4a524e;
  position: relative;
  width: 414px;
  height: 868px;
  margin-bottom: calc(868px * (var(--scale) - 1));
  padding: 12px;
  border-radius: 62px;
  background: var(--bezel-color);
  box-shadow:
    inset 0 0 0 2px var(--rim-color),
    0 24px 48px -20px #0e131166;
  scale: var(--scale);
  transform-origin: top left;

  /* The camera cutout. */
  &::before {
    content: '';
    position: absolute;
    z-index: 1;
    top: 24px;
    left: calc(50% - 54px);
    width: 108px;
    height: 30px;
    border-radius: 15px;
    background: black;
  }

  /* The volume buttons and the side button. */
  &::after {
    content: '';
    position: absolute;
    top: 180px;
    left: -3px;
    width: 4px;
    height: 60px;
    border-radius: 2px;
    background: var(--rim-color);
    box-shadow:
      0 76px var(--rim-color),
      416px 20px var(--rim-color),
      416px 56px var(--rim-color);
  }

  & iframe {
    display: block;
    width: 390px;
    height: 844px;
    border: 0;
    /* With `border-radius`, Chromium draws the app's blended system bars outside the corners. */
    clip-path: inset(1px round 50px);
  }
}

.launch-screen {
  position: absolute;
  inset: 12px;
  display: grid;
  place-items: center;
  border-radius: 50px;
  background: var(--background);
  & .app-icon {
    width: 84px;
    height: 84px;
    animation: pulse 1.6s infinite;
  }
}
