html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

* {
  scrollbar-width: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, `textAlign: 'left'` is the start of the parent's layout direction. */
[style*='text-align: left'] {
  text-align: -webkit-match-parent !important;
  text-align: match-parent !important;
}

button {
  text-align: start;
}

/* On a phone, the text anchors of a drawing ignore the layout direction. */
svg text {
  direction: ltr;
}

/* Unlike a phone, a browser scrolls a clipped view to its focused child, which would displace an opening sheet. */
[role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* A status bar and a home bar, drawn in the safe-area insets. The blend mode inverts them on any background. */
.system-bars {
  position: fixed;
  inset: 0;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;

  &::before {
    content: '9:41';
    position: absolute;
    top: 18px;
    left: 44px;
    font: 16px/20px Inter-SemiBold;
  }

  & svg {
    position: absolute;
    top: 22px;
    right: 30px;
  }

  &::after {
    content: '';
    position: absolute;
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: 5px;
    border-radius: 3px;
    background: currentColor;
  }
}
