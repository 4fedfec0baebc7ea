.row {
  position: relative;
  /* The browser skips layout and paint for rows outside the viewport. */
  content-visibility: auto;
  contain-intrinsic-size: auto 112px;
}
.row + .row::before {
  content: '';
  position: absolute;
  inset: 0 var(--space-lg) auto;
  border-top: 1px solid var(--color-divider);
}
.row button {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-card);
  outline-offset: -2px;
}
.row button:disabled,
.row button:disabled .description {
  color: var(--color-text-muted);
}
.text {
  flex: 1;
  display: grid;
  gap: var(--space-xs);
}
.name {
  font-weight: 600;
}
.description {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
  font-size: 14px;
  line-height: 18px;
  color: var(--color-text-secondary);
}
.price {
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  color: var(--color-primary);
}
.media {
  position: relative;
  flex: none;
}
.addBadge,
.quantityBadge {
  display: grid;
  place-items: center;
  min-width: 30px;
  height: 30px;
  border-radius: var(--radius-pill);
  font-size: 14px;
  font-weight: 700;
  color: var(--color-on-filled);
  background: var(--color-primary);
  box-shadow: 0 0 0 3px var(--color-card);
}
.quantityBadge {
  animation: scale-in 0.25s ease-out;
}
.media img + span {
  position: absolute;
  right: -4px;
  bottom: -4px;
}

@keyframes scale-in {
  from {
    scale: 0.5;
  }
  60% {
    scale: 1.2;
  }
}
