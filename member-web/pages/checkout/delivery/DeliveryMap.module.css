.deliveryMap,
.deliveryMap > [role='application'] {
  position: absolute;
  inset: 0;
}
.deliveryMap > [role='application'] {
  font: inherit;
  background: radial-gradient(var(--color-divider) 1.5px, transparent 0) center / 16px 16px var(--color-inset);
  cursor: crosshair;
}
.deliveryMap:has(> :focus-visible)::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1000;
  border: 2px solid var(--color-primary);
  border-radius: var(--radius-control);
  pointer-events: none;
}
.boundary {
  fill: var(--color-primary);
  fill-opacity: 0.14;
  stroke: var(--color-primary);
  stroke-width: 2;
}
.ring {
  fill: none;
  stroke: var(--color-input-border);
  stroke-width: 1;
  stroke-dasharray: 3 5;
}
.ringLabel,
.boundaryLabel {
  text-align: center;
  font-size: 11px;
  line-height: 18px;
  font-weight: 700;
  white-space: nowrap;
}
.ringLabel span,
.boundaryLabel span {
  padding: 2px 6px;
  border-radius: var(--radius-pill);
  color: var(--color-text-secondary);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}
.boundaryLabel span {
  color: var(--color-on-filled);
  background: var(--color-primary);
}
.storeMarker {
  padding: 5px;
  border: 2px solid var(--color-card);
  border-radius: 50%;
  fill: var(--color-on-filled);
  background: var(--color-primary);
  box-shadow: var(--shadow-floating);
}
.storeMarker svg,
.deliveryMarker svg {
  display: block;
}
.deliveryMarker {
  fill: var(--color-text);
  stroke: var(--color-card);
  stroke-width: 0.8;
}
[data-outside-area='true'] .deliveryMarker {
  fill: var(--color-error);
}
.zoomButtons,
.keyboardHint,
.attribution {
  position: absolute;
  z-index: 1000;
  background: var(--color-card);
}
.zoomButtons {
  top: var(--space-sm);
  right: var(--space-sm);
  border-radius: var(--radius-pill);
  box-shadow: var(--shadow-floating);
}
.keyboardHint {
  bottom: var(--space-xl);
  left: 50%;
  display: none;
  width: max-content;
  max-width: 90%;
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-md);
  font-size: 12px;
  line-height: 16px;
  box-shadow: var(--shadow-floating);
  translate: -50%;
}
:focus-visible + .keyboardHint {
  display: block;
}
.attribution {
  right: 0;
  bottom: 0;
  padding: 0 var(--space-sm);
  border-top-left-radius: var(--radius-sm);
  font-size: 11px;
  line-height: 18px;
  color: var(--color-text-secondary);
}
