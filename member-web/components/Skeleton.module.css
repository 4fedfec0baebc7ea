.memberCard {
  height: 164px;
  margin-bottom: var(--space-md);
  border-radius: var(--radius-sheet);
  background: var(--color-primary-tint);
  animation: pulse 0.8s alternate infinite;
}
.row {
  display: grid;
  grid-template: 'image .' 16px 'image .' 16px / 44px 1fr;
  gap: var(--space-md);
  padding: var(--space-md) 0;
  animation: pulse 0.8s alternate infinite;
}
.row[data-variant='menu'] {
  grid-template: '. image' 16px '. image' 12px '. image' 20px / 1fr 72px;
  column-gap: var(--space-xxxl);
  padding: var(--space-lg) 0;
}
.row span {
  border-radius: var(--radius-md);
  background: var(--color-neutral-tint);
}
.row span:first-child {
  grid-area: image;
}
.row span:last-child {
  width: 60%;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
