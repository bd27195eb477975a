:where(button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
  transition:
    background 150ms,
    scale 150ms;
}
svg {
  flex: none;
}

.app-icon {
  width: 36px;
  height: 36px;
  border-radius: 26%;
  box-shadow: 0 0 0 1px var(--border);
}
.section-title {
  color: var(--textSecondary);
  font: 600 0.8125rem/1.4 var(--sans);
}
.tone-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 12px;
}
.error {
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--danger-tint);
  color: var(--danger-color);
  font-size: 0.8125rem;
}

.row-text {
  display: grid;
  flex: 1;
  min-width: 0;
  & > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  & strong {
    font-weight: 600;
  }
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  color: var(--textSecondary);
  &:hover {
    background: var(--fill);
  }
  &:active {
    scale: 0.92;
  }
  &.primary {
    background: var(--accent-color);
    color: var(--onAccent);
  }
}

.switch {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
  color: var(--textSecondary);
  font-size: 0.8125rem;
  font-weight: 500;
  cursor: pointer;
  & input {
    width: 34px;
    height: 20px;
    padding: 2px;
    border-radius: 10px;
    background: var(--inactive);
    appearance: none;
    cursor: inherit;
    transition: background 150ms;
  }
  & input::before {
    content: '';
    display: block;
    width: 16px;
    height: 16px;
    border-radius: 50%;
    background: var(--surface);
    transition: translate 150ms;
  }
  & input:checked {
    background: var(--accent-color);
  }
  & input:checked::before {
    translate: 14px;
  }
}

dialog {
  width: 560px;
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--surface);
  color: inherit;
  animation: appear 200ms;
  &::backdrop {
    background: var(--scrim);
  }
  & > header {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    margin-bottom: 16px;
  }
}
