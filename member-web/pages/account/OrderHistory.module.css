.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}
.link {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
.photo {
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-md);
  object-fit: cover;
}

@media (width < 360px) {
  .row > button {
    max-width: 64px;
  }
}
