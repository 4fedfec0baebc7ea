.page {
  --display-gap: max(12px, 2.6vmin);
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: var(--color-page);
}
.header {
  display: flex;
  align-items: center;
  gap: var(--display-gap);
  min-height: max(64px, 11vmin);
  padding: 0 calc(2 * var(--display-gap));
  color: var(--color-on-header);
  background: var(--color-header);
}
.header h1 {
  flex: 1;
  overflow: hidden;
  font-size: max(20px, 4.6vmin);
  line-height: 1.3;
  text-overflow: ellipsis;
  white-space: nowrap;
}
:fullscreen .header button {
  display: none;
}
.offlineBanner {
  padding: calc(var(--display-gap) / 2) calc(2 * var(--display-gap));
  color: var(--color-warning);
  background: var(--color-warning-tint);
  font-size: max(14px, 2.6vmin);
  font-weight: 600;
  line-height: 1.3;
}
.panels {
  display: flex;
  flex: 1;
  gap: var(--display-gap);
  padding: var(--display-gap);
}
.fallback {
  width: min(100%, var(--width-content));
  margin: auto;
  padding: var(--space-lg);
}

@media (orientation: portrait) {
  .panels {
    flex-direction: column-reverse;
  }
}
