@font-face {
  font-family: 'Inter Variable';
  font-weight: 200 900;
  src: url(fonts/inter.woff2);
}
@font-face {
  font-family: 'Source Serif 4 Variable';
  font-weight: 200 900;
  src: url(fonts/source-serif-4.woff2);
}

.popup {
  width: 360px;
}
.options {
  max-width: 420px;
  margin: 15vh auto 0;
}

.tile.busy svg {
  animation: spin 1s linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
@media (prefers-reduced-motion: reduce) {
  .tile.busy svg {
    animation: none;
  }
}

.options header {
  flex-direction: column;
  padding-bottom: 12px;
  text-align: center;
}
.options header h1 {
  font-size: 2rem;
}
.options header .caption {
  margin-top: 4px;
  font-size: 1rem;
}
.options .tile {
  width: 72px;
  height: 72px;
  border-radius: 22px;
}
.options .tile svg {
  width: 36px;
  height: 36px;
}
