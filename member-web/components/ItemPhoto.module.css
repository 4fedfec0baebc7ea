.photo {
  flex: none;
  display: block;
  border-radius: var(--radius-control);
  object-fit: cover;
  background: var(--color-neutral-tint);
}
.photo[data-sold-out='true'] {
  filter: grayscale(1);
  opacity: 0.6;
}
