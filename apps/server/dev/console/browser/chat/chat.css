.chat {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 28px;
  background:
    radial-gradient(light-dark(#ddd6c8, #1e2723) 1px, transparent 1.5px) 0 0 / 18px 18px,
    light-dark(#f0ebe1, #111715);
  box-shadow: 0 16px 40px -24px #0e131140;

  & > header {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 12px 16px;
    border-bottom: 1px solid var(--border);
    background: var(--surface);
  }
  & > header .app-icon {
    width: 40px;
    height: 40px;
    border-radius: 50%;
  }
  & > footer {
    padding: 6px 14px 14px;
    border-top: 1px solid var(--border);
    background: var(--surface);
  }
}

.senders {
  display: flex;
  flex: none;
  padding: 3px;
  border-radius: 20px;
  background: light-dark(var(--fill), var(--background));
  & label {
    position: relative;
    padding: 7px 11px;
    border-radius: 17px;
    color: var(--textSecondary);
    font-size: 0.8125rem;
    font-weight: 600;
  }
  & label:has(:checked) {
    background: light-dark(var(--surface), var(--border));
    color: var(--text);
    box-shadow: 0 1px 3px #0002;
  }
  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}

.empty-chat {
  display: grid;
  flex: 1;
  place-content: safe center;
  justify-items: center;
  gap: 8px;
  overflow: auto;
  padding: 24px;
  text-align: center;
  & p {
    max-width: 22rem;
    text-wrap: balance;
  }
}

.illustrations {
  display: flex;
  margin-bottom: 24px;
  & span {
    width: clamp(84px, 14vh, 124px);
    aspect-ratio: 1;
    border: 4px solid var(--surface);
    border-radius: 24px;
    background-size: cover;
    box-shadow: 0 10px 24px -8px #0005;
  }
  & .tram {
    background-image: url('../../../demo/data/illustrations/tram.svg');
    rotate: -10deg;
    translate: 16px 12px;
  }
  & .pottery {
    z-index: 1;
    background-image: url('../../../demo/data/illustrations/pottery.svg');
  }
  & .receipt {
    background-image: url('../../../demo/data/illustrations/receipt.svg');
    rotate: 10deg;
    translate: -16px 12px;
  }
}
