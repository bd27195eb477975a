@import './controls.css';
@import './sidebar/sidebar.css';
@import './chat/chat.css';
@import './chat/composer.css';
@import './chat/messages.css';
@import './preview/preview.css';

body {
  display: grid;
  align-items: center;
  min-height: 100dvh;
  background:
    radial-gradient(60rem 44rem at 84% 50%, color-mix(in srgb, var(--accent-tint) 80%, transparent), transparent 70%),
    var(--background);
  font-size: 0.9375rem;
  -webkit-font-smoothing: antialiased;
}

.console {
  --column-height: clamp(540px, 100dvh - 40px, 868px);
  display: grid;
  grid-template-columns: 310px minmax(420px, 560px) auto;
  grid-auto-rows: var(--column-height);
  justify-content: center;
  gap: clamp(20px, 2.6vw, 48px);
  padding: 20px 28px;
}

@media (width < 1200px) {
  .console {
    grid-template-columns: minmax(0, 560px) auto;
    grid-template-rows: auto;
  }
}

@media (width < 860px) {
  .console {
    grid-template-columns: minmax(0, 560px);
    padding-inline: 12px;
  }
}

.connection-banner {
  position: fixed;
  z-index: 2;
  top: 12px;
  left: 50%;
  translate: -50%;
  padding: 10px 20px;
  border-radius: 22px;
  background: var(--warning-tint);
  color: var(--warning-color);
  font-weight: 500;
  box-shadow: 0 6px 24px #0003;
}

@keyframes appear {
  from {
    opacity: 0;
    translate: 0 6px;
  }
}
@keyframes pulse {
  50% {
    opacity: 0.4;
  }
}

@media (prefers-reduced-motion) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
