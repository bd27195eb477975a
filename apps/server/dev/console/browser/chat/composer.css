.chat-options {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 4px 2px;
}

.samples {
  display: flex;
  gap: 6px;
  & button {
    display: grid;
    flex: 1;
    justify-items: center;
    gap: 2px;
    padding: 9px 0 6px;
    border-radius: 14px;
    font-size: 0.75rem;
    font-weight: 600;
    white-space: nowrap;
  }
  & button:hover {
    scale: 1.04;
  }
  & button:active {
    scale: 0.95;
  }
}

.composer-attachment {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 10px;
  animation: appear 150ms;
}

.composer {
  display: flex;
  align-items: end;
  margin-top: 12px;
  & textarea,
  & .recording {
    flex: 1;
    min-width: 0;
    margin-inline: 4px 8px;
    padding: 10px 16px;
    border: 1px solid var(--border);
    border-radius: 22px;
    background: var(--background);
    color: inherit;
    font: inherit;
    line-height: 22px;
  }
  & textarea {
    max-height: 132px;
    field-sizing: content;
    resize: none;
    outline-offset: -1px;
  }
  & textarea::placeholder {
    color: var(--textSecondary);
  }
}

.recording::before {
  content: '';
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-inline-end: 10px;
  border-radius: 50%;
  background: var(--danger-color);
  animation: pulse 1.2s infinite;
}

.location-form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 12px;
  & label {
    display: grid;
    gap: 6px;
    color: var(--textSecondary);
    font-weight: 500;
  }
  & .button,
  & .error {
    grid-column: 1 / -1;
  }
}
