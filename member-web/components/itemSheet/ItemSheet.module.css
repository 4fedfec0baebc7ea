.photo {
  display: block;
  width: 100%;
  max-height: 40dvh;
  aspect-ratio: 16 / 9;
  object-fit: cover;
  background: var(--color-neutral-tint) center / cover;
}
.description {
  margin-top: calc(-1 * var(--space-sm));
  font-size: 14px;
  line-height: 20px;
}
.group {
  outline: 0;
}
.group legend {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  width: 100%;
  padding: var(--space-xs) 0;
  font-weight: 600;
}
