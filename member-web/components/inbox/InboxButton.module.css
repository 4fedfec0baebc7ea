.container {
  position: relative;
  flex: none;
}
.badge {
  position: absolute;
  top: -4px;
  right: -4px;
  min-width: 20px;
  padding: 0 5px;
  border-radius: var(--radius-pill);
  font-size: 12px;
  line-height: 20px;
  font-weight: 700;
  text-align: center;
  white-space: nowrap;
  color: var(--color-on-filled);
  background: var(--color-error);
  pointer-events: none;
}
