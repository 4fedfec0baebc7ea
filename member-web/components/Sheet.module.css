.sheet {
  width: 100%;
  max-width: 560px;
  max-height: 92dvh;
  margin: auto auto 0;
  padding: 0 0 env(safe-area-inset-bottom);
  border: 0;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  overflow: hidden;
  color: var(--color-text);
  background: var(--color-card);
  animation: slide-in 0.22s ease-out;
}
.sheet[open] {
  display: flex;
  flex-direction: column;
}
.sheet::backdrop {
  background: var(--color-backdrop);
}
.closeButton {
  position: absolute;
  top: var(--space-md);
  right: var(--space-md);
  z-index: 1;
}
.scrollArea {
  overflow-y: auto;
  overscroll-behavior: contain;
}
.content {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: 20px;
}
.content > h2 {
  padding-right: 40px;
}
.footer {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) 20px var(--space-lg);
  border-top: 1px solid var(--color-divider);
}
.footer > button {
  flex: auto;
}

@media (width >= 768px) {
  .sheet {
    margin: auto;
    border-radius: var(--radius-sheet);
  }
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 0 48px;
  }
}
