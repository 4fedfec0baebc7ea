.steps {
  display: flex;
  padding: var(--space-lg) var(--space-xs) 14px;
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}
.steps li {
  position: relative;
  flex: 1;
  display: grid;
  align-content: start;
  justify-items: center;
  gap: 6px;
  font-size: 12px;
  line-height: 16px;
  text-align: center;
  overflow-wrap: normal;
}
.steps li + li::before {
  content: '';
  position: absolute;
  top: 16px;
  right: 50%;
  width: 100%;
  height: 3px;
  background: linear-gradient(var(--color-primary) 0 0) left / 0 no-repeat var(--color-divider);
  transition: background-size 0.5s;
}
.steps li:is([data-completed='true'], [aria-current])::before {
  background-size: 100%;
}
.steps li[aria-current] {
  font-weight: 700;
}
.marker {
  z-index: 1;
  display: grid;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 50%;
  color: var(--color-text-muted);
  background: var(--color-neutral-tint);
  transition:
    color 0.3s,
    background-color 0.3s;
}
[aria-current] > .marker {
  color: var(--color-primary);
  background: var(--color-card);
  box-shadow:
    inset 0 0 0 3px var(--color-primary),
    0 0 0 4px var(--color-primary-tint);
}
[data-completed='true'] > .marker {
  color: var(--color-on-filled);
  background: var(--color-primary);
}

@media (width < 360px) {
  .steps li {
    padding: 0 2px;
    font-size: 11px;
  }
}
