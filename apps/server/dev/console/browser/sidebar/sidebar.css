.sidebar {
  display: flex;
  flex-direction: column;
  gap: clamp(12px, 2.8vh, 28px);
  padding-top: 14px;
  & h1 {
    margin-top: clamp(12px, 3.4vh, 36px);
    font-size: 2.125rem;
    line-height: 1.14;
    letter-spacing: -0.02em;
  }
  & h1 em {
    display: block;
    color: var(--accent-color);
    font-style: normal;
  }
  & .section-title {
    margin: 0 4px 8px;
  }
  & > footer {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding-inline: 4px;
    font-size: 0.8125rem;
    font-weight: 500;
  }

  @media (width < 1200px) {
    display: grid;
    grid-column: 1 / -1;
    grid-template-columns: repeat(auto-fit, minmax(290px, 1fr));
    & .inbox {
      max-height: 156px;
    }
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font: 600 1.25rem var(--serif);
}
.badge {
  padding: 3px 9px;
  border-radius: 8px;
  background: var(--fill);
  color: var(--textSecondary);
  font: 600 0.75rem/1.4 var(--sans);
}
.row-group {
  overflow: hidden auto;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  scrollbar-width: thin;
}

.sidebar-row {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 12px;
  outline-offset: -3px;
  animation: appear 250ms;
  & + & {
    border-top: 1px solid var(--border);
  }
  &:hover {
    background: color-mix(in srgb, var(--fill) 50%, transparent);
  }
  &:active {
    background: var(--fill);
  }
}

.sign-in-label {
  padding: 6px 12px;
  border-radius: 16px;
  background: var(--accent-color);
  color: var(--onAccent);
  font-size: 0.8125rem;
  font-weight: 600;
}
.row-group:has(.signed-in-mark) .sign-in-label {
  background: var(--fill);
  color: var(--text);
}
.signed-in-mark {
  display: grid;
  place-items: center;
  width: 30px;
  height: 30px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent-color);
}

.inbox {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}
.inbox-empty {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px 18px;
  border: 1px dashed color-mix(in srgb, var(--inactive) 60%, transparent);
  border-radius: 20px;
}
.email-body {
  display: block;
  width: 100%;
  height: min(540px, 66dvh);
  border: 1px solid var(--border);
  border-radius: 16px;
  color-scheme: light;
}
