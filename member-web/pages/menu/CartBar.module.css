.cartBar {
  position: sticky;
  bottom: calc(var(--height-tab-bar) + var(--space-md) + env(safe-area-inset-bottom));
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 56px;
  margin: 0 var(--space-md) var(--space-md);
  padding: 0 var(--space-lg);
  border-radius: var(--radius-card);
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  color: var(--color-on-filled);
  background: var(--color-primary);
  box-shadow: var(--shadow-floating);
  animation: slide-in 0.28s ease-out;
  transition: scale 0.1s;
}
.cartBar:active {
  opacity: 1;
  scale: 0.98;
}
.unitCount {
  min-width: 28px;
  padding: 3px var(--space-sm);
  border-radius: var(--radius-pill);
  font-size: 14px;
  text-align: center;
  color: var(--color-primary);
  background: var(--color-on-filled);
  animation: pulse 0.3s ease-out;
}
.label {
  flex: 1;
}

@media (height < 420px) {
  .cartBar {
    bottom: calc(var(--space-md) + env(safe-area-inset-bottom));
  }
}

@keyframes slide-in {
  from {
    translate: 0 80px;
  }
}
@keyframes pulse {
  50% {
    scale: 1.3;
  }
}
