.icon {
  flex: none;
  fill: currentColor;
}
.tile {
  flex: none;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-control);
}
