.preview {
  justify-self: center;
  width: calc(414px * var(--scale));
  contain: size;
}

.phone {
  position: relative;
  width: 414px;
  height: 868px;
  padding: 12px;
  border-radius: 62px;
  box-shadow: 0 24px 48px -20px #0e131166;
  transform: scale(var(--scale));
  transform-origin: top left;

  & iframe {
    display: block;
    width: 390px;
    height: 844px;
    border: 0;
    border-radius: 28px;
  }
}

/* The bezel covers the screen's corners, because Chromium clips a scaled frame to a large radius inexactly. */
.bezel {
  --rim-color: #4a524e;
  position: absolute;
  inset: 0;
  border: 13px solid #0b0e0d;
  border-radius: 62px;
  outline: 2px solid var(--rim-color);
  outline-offset: -2px;
  pointer-events: none;

  /* The camera cutout. */
  &::before {
    content: '';
    position: absolute;
    top: 11px;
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
    top: 170px;
    left: -16px;
    width: 4px;
    height: 60px;
    border-radius: 2px;
    background: var(--rim-color);
    box-shadow:
      0 76px var(--rim-color),
      416px 20px var(--rim-color),
      416px 56px var(--rim-color);
  }
}

.launch-screen {
  position: absolute;
  inset: 12px;
  display: grid;
  place-items: center;
  border-radius: 28px;
  background: var(--background);
  & .app-icon {
    width: 84px;
    height: 84px;
    animation: pulse 1.6s infinite;
  }
}
