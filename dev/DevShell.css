/* A phone has neither scroll bars that take up width nor text that a drag selects. */
.simulated-phone,
.simulated-phone * {
  scrollbar-width: none;
}

.simulated-phone {
  background: #000;
  color-scheme: dark;
  user-select: none;
}

[data-testid='sky-view'] {
  cursor: grab;
  touch-action: none;
}
