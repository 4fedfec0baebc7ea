.tabBar {
  display: flex;
  height: var(--height-tab-bar);
  border-top: 1px solid var(--color-divider);
}
.tabBar a {
  flex: 1;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 2px;
  font-size: 12px;
  line-height: 16px;
  font-weight: 600;
  color: var(--color-text-muted);
  outline-offset: -2px;
}
.tabBar a[aria-current] {
  color: var(--color-primary);
}
