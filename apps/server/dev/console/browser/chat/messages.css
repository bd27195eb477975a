.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow: hidden auto;
  padding: 16px;
  scrollbar-width: thin;
}

.message {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-top: 6px;
  animation: appear 200ms;
  &:has(.reaction) {
    margin-bottom: 26px;
  }
  &:not(:hover, :focus-within) > .icon-button {
    opacity: 0;
  }
  &.from-user {
    flex-direction: row-reverse;
  }
  &.from-user .bubble {
    border-start-end-radius: 4px;
    background: light-dark(#d7f3dc, #14402f);
  }
  &.from-contact .bubble {
    border-start-start-radius: 4px;
    background: light-dark(var(--surface), var(--fill));
  }
}

.bubble {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  min-width: 0;
  max-width: min(82%, 380px);
  padding: 4px;
  border-radius: 16px;
  box-shadow: 0 1px 1px #0000001a;
  &:has(.media, .location, .voice-player, .document) {
    width: 268px;
  }
  & > :not(.message-text, time, .reaction) {
    flex: 1 0 100%;
    min-width: 0;
  }
  & .quote {
    min-width: 160px;
    contain: inline-size;
  }
  & time {
    display: flex;
    align-items: center;
    gap: 3px;
    margin-inline-start: auto;
    padding: 2px 6px;
    color: var(--textSecondary);
    font-size: 0.6875rem;
  }
  & time svg {
    color: var(--link-color);
  }
}

.bubble-label {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 3px 8px;
  color: var(--textSecondary);
  font-size: 0.75rem;
}
.message-text {
  min-width: 0;
  padding: 4px 8px;
  white-space: pre-wrap;
}

.reaction {
  position: absolute;
  inset-inline-end: 10px;
  bottom: -20px;
  padding: 3px 6px;
  border-radius: 13px;
  background: light-dark(var(--surface), var(--fill));
  font-size: 0.8125rem;
  box-shadow: 0 1px 2px #0003;
  animation: appear 250ms;
}

.quote {
  padding: 6px 10px;
  border-inline-start: 3px solid var(--accent-color);
  border-radius: 4px 12px 12px 4px;
  background: light-dark(#0000000d, #00000040);
  color: var(--textSecondary);
  font-size: 0.8125rem;
  & strong {
    color: var(--accent-color);
  }
}

.media {
  width: 100%;
  max-height: 260px;
  border-radius: 12px;
  object-fit: cover;
}
.document {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px;
  border-radius: 12px;
  background: light-dark(#ffffff99, #00000040);
  color: inherit;
  font-size: 0.875rem;
  text-decoration: none;
}

.voice-player {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: -10px;
  padding: 6px 8px 0 6px;
  & svg {
    fill: currentColor;
  }
  & progress {
    flex: 1;
    width: 0;
    height: 4px;
    overflow: hidden;
    border: 0;
    border-radius: 2px;
    background: color-mix(in srgb, var(--accent-color) 30%, transparent);
    appearance: none;
  }
  & ::-webkit-progress-bar {
    background: none;
  }
  & ::-webkit-progress-value {
    background: var(--accent-color);
  }
  & ::-moz-progress-bar {
    background: var(--accent-color);
  }
}

.location .row-text {
  padding: 6px 8px 0;
}
.location-map {
  display: grid;
  place-items: center;
  height: 112px;
  border-radius: 12px;
  color: var(--location-color);
  background:
    repeating-radial-gradient(
      circle,
      transparent 0 28px,
      color-mix(in srgb, currentColor 25%, transparent) 29px,
      transparent 30px
    ),
    var(--location-tint);
}

.selection-rows {
  margin-top: 4px;
  & button {
    display: flex;
    align-items: center;
    gap: 8px;
    width: 100%;
    padding: 7px 8px;
    border-top: 1px solid light-dark(var(--border), #ffffff14);
    color: var(--accent-color);
  }
  & button:hover {
    background: var(--accent-tint);
  }
}
