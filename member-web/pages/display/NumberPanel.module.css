.panel {
  display: flex;
  flex: 2;
  flex-direction: column;
  gap: var(--display-gap);
  min-width: 0;
  padding: var(--display-gap);
  border-radius: var(--radius-sheet);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}
.panel[data-status='ready'] {
  flex: 3;
}
.title {
  display: flex;
  align-items: center;
  gap: 0.35em;
  color: var(--color-text-secondary);
  font-size: max(22px, 5.5vmin);
  line-height: 1.2;
}
.title svg {
  width: 1.1em;
  height: 1.1em;
}
.panel[data-status='ready'] .title {
  color: var(--color-primary);
}
.content {
  display: grid;
  flex: 1;
  container-type: size;
}
.emptyMessage {
  place-self: center;
  color: var(--color-text-muted);
  font-size: max(16px, 3.2vmin);
  line-height: 1.3;
  text-align: center;
}
.grid {
  display: grid;
  grid-template: repeat(var(--row-count), minmax(0, 1fr)) / repeat(var(--column-count), minmax(0, 1fr));
  gap: max(4px, 1.4vmin);
  /* For TV browsers without container query units. */
  font-size: calc(20vmin / var(--column-count));
}
.skeletonTile {
  border-radius: var(--radius-card);
  background: var(--color-neutral-tint);
  animation: fade 0.8s alternate infinite;
}
.number {
  display: grid;
  place-content: center;
  border-radius: var(--radius-card);
  background: var(--color-inset);
  font-size: min(38cqw / var(--column-count), 64cqh / var(--row-count));
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  line-height: 1;
}
.panel[data-status='ready'] .number {
  color: var(--color-primary);
  background: var(--color-primary-tint);
}
.panel[data-status='ready'] .number:first-child {
  color: var(--color-on-filled);
  background: var(--color-primary);
  animation: pulse 0.9s ease-in-out 3;
}

@keyframes fade {
  to {
    opacity: 0.5;
  }
}
@keyframes pulse {
  50% {
    transform: scale(1.06);
  }
}
