.languageSwitch {
  position: relative;
  flex: none;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  border-radius: var(--radius-pill);
  font-size: 14px;
  font-weight: 600;
  color: var(--color-primary);
}
.languageSwitch[data-variant='text'] {
  margin-block: calc(-1 * var(--space-sm));
}
.languageSwitch[data-variant='header'] {
  color: var(--color-on-header);
  background: var(--color-header-control);
}
.languageSwitch:has(:focus-visible) {
  outline: 2px solid;
  outline-offset: 2px;
}
.languageSwitch:active {
  opacity: 0.7;
}
.languageSwitch select {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  /* iOS zooms the page when a control with a smaller font takes focus. */
  font-size: 16px;
  color: var(--color-text);
  background: var(--color-card);
  opacity: 0;
  cursor: pointer;
}
