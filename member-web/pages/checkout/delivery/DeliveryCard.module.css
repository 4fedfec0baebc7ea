.location {
  display: grid;
  gap: var(--space-sm);
}
.mapFrame {
  position: relative;
  /* Keeps Leaflet's z-indexes under the sticky header and footer. */
  isolation: isolate;
  width: 100%;
  max-height: 360px;
  aspect-ratio: 1;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-control);
  overflow: hidden;
}
.mapSkeleton {
  height: 100%;
  background: var(--color-neutral-tint);
  animation: pulse 0.8s alternate infinite;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
