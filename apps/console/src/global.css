/* The custom properties come from the palette, through shell/Document.tsx. */
body {
  margin: 0;
}

.document {
  display: flex;
  height: 100dvh;
  color: var(--text);
  background: var(--background);
}

a {
  color: inherit;
  text-decoration: none;
  border-radius: 12px;
}

.row-link {
  display: block;
  border-radius: 0;
}

:is(.row-link, .section-link):hover {
  background: var(--surface);
}

:is(.row-link, .section-link)[aria-current] {
  background: var(--accentTint);
}

/* The id outranks the outline reset of the shared text input. */
#root :focus-visible,
#root :has(> [role='searchbox']:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

#root :is(.row-link, .section-link, .detail-pane, input, textarea, select):focus-visible {
  outline-offset: -2px;
}

#root [role='searchbox']:focus-visible {
  outline: none;
}

dialog {
  width: calc(100% - 32px);
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--background);
}

dialog::backdrop {
  background: var(--scrim);
}

select {
  min-height: 48px;
  padding-inline: 14px 36px;
  border: 0;
  border-radius: 12px;
  appearance: none;
  color: var(--text);
  background: var(--surface);
  font: 15px Vazirmatn-Regular;
}

mark {
  color: inherit;
  background: color-mix(in srgb, var(--star) 35%, transparent);
}

.split-view {
  display: flex;
  flex: 1;
  min-height: 0;
}

.split-view > section:not([hidden]) {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.split-view[data-two-panes='true'] > .list-pane {
  flex: 0 0 clamp(290px, 26vw, 360px);
  border-inline-end: 1px solid var(--border);
}

/* The list pane takes focus only as the starting point of keyboard navigation. */
#root .list-pane:focus-visible {
  outline: none;
}

.detail-pane {
  overflow-y: auto;
  /* Keeps a focused control clear of the footer. */
  scroll-padding-bottom: 96px;
}

.detail-footer {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: 10px;
  padding-block: 8px 16px;
  background: var(--background);
  box-shadow: 0 -6px 6px var(--background);
}

.full-photo {
  max-height: 70dvh;
  object-fit: contain;
}
