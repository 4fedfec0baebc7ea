.header {
  /* The first card overlaps the header. */
  margin-bottom: -40px;
  padding: 40px var(--space-xl) 52px;
  border-radius: 0 0 var(--radius-sheet) var(--radius-sheet);
  overflow: hidden;
  text-align: center;
  color: var(--color-on-header);
  background: var(--color-header);
}
.header[data-muted='true'] {
  color: var(--color-neutral);
  background: var(--color-neutral-tint);
}
.caption {
  display: block;
  font-size: 12px;
  line-height: 16px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.orderNumber {
  position: relative;
  display: block;
  font-size: 96px;
  line-height: 112px;
  font-weight: 900;
  font-variant-numeric: tabular-nums;
}
.status {
  margin-bottom: var(--space-xs);
  font-size: 24px;
  line-height: 32px;
  animation: fade-in 0.35s ease-out;
}
.header[data-status='ready'] .orderNumber {
  animation: pulse 1.4s ease-in-out 3;
}
.header[data-status='ready'] .orderNumber::after {
  content: '';
  position: absolute;
  top: 50%;
  left: 50%;
  width: 200px;
  height: 200px;
  border-radius: 50%;
  background: currentColor;
  opacity: 0;
  translate: -50% -50%;
  animation: ripple 1.4s ease-out 3;
}

@keyframes fade-in {
  from {
    opacity: 0;
    translate: 0 8px;
  }
}
@keyframes pulse {
  20% {
    scale: 1.12;
  }
  50% {
    scale: 1;
  }
}
@keyframes ripple {
  from {
    opacity: 0.25;
    scale: 0.5;
  }
  to {
    scale: 2.4;
  }
}
