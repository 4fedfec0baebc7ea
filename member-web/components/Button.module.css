.button {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: 52px;
  padding: var(--space-xs) var(--space-lg);
  border-radius: var(--radius-control);
  font-weight: 600;
  text-align: center;
  text-wrap-style: balance;
  overflow-wrap: normal;
  color: var(--color-on-filled);
  background: var(--color-primary);
}
.button[data-variant='tinted'] {
  color: var(--color-primary);
  background: var(--color-primary-tint);
}
.button[data-variant='danger'] {
  background: var(--color-error);
}
.button[data-variant='neutral'],
.button:disabled:not([aria-busy='true'], [data-variant='text']) {
  color: var(--color-neutral);
  background: var(--color-neutral-tint);
}
.button[data-variant='text'] {
  flex: none;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  font-size: 14px;
  color: var(--color-primary);
  background: none;
}
.button[data-variant='text']:disabled {
  color: var(--color-text-muted);
}
.button[aria-busy='true'] > * {
  opacity: 0;
}
.button[aria-busy='true']::after {
  content: '';
  position: absolute;
  inset: 0;
  width: 22px;
  height: 22px;
  margin: auto;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}
.button:has(.trailingText) {
  flex-wrap: wrap;
  place-content: center space-between;
  row-gap: 0;
}
.trailingText {
  font-variant-numeric: tabular-nums;
}
.iconButton {
  flex: none;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}
.iconButton:disabled {
  opacity: 0.4;
}
.iconButton[data-variant='header'] {
  background: var(--color-header-control);
  outline-color: currentColor;
}
.iconButton[data-variant='raised'] {
  background: var(--color-card);
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
