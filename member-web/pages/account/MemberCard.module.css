.card {
  position: relative;
  isolation: isolate;
  display: grid;
  gap: var(--space-lg);
  padding: 20px;
  border-radius: var(--radius-sheet);
  overflow: hidden;
  color: var(--color-on-header);
  background: linear-gradient(135deg, transparent, var(--color-header-control) 75%) var(--color-header);
  box-shadow: var(--shadow-floating);
}
.card :focus-visible {
  outline-color: var(--color-on-header);
}
.watermark {
  position: absolute;
  right: -40px;
  bottom: -56px;
  z-index: -1;
  opacity: 0.1;
}
.identity {
  display: flex;
  align-items: flex-start;
  justify-content: space-between;
  gap: var(--space-md);
}
.codeButton {
  flex: none;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-control);
  color: var(--color-header);
  background: var(--color-on-header);
}
.metrics {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm) var(--space-lg);
}
.metric {
  flex: auto;
  display: grid;
  min-width: 40%;
}
.value {
  font-size: clamp(24px, 8vw, 32px);
  line-height: 40px;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
}
.caption {
  display: flex;
  align-items: center;
  font-size: 14px;
  line-height: 20px;
}

@media (prefers-color-scheme: dark) {
  .card {
    background-color: color-mix(in srgb, var(--color-primary) 40%, var(--color-header));
  }
}
