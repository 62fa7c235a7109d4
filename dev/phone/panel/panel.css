/* Grey on purpose: nothing here should be taken for a part of the app. */
.panel {
  color-scheme: light dark;
  --line: light-dark(#b4b9c1, #484d55);
  --soft: light-dark(#4a5059, #aab0b9);
  position: absolute;
  inset: calc(-1 * var(--strip)) 0 auto;
  z-index: 10000;
  max-height: 100dvh;
  overflow-y: auto;
  background: light-dark(#e4e6ea, #17191c);
  color: light-dark(#16181b, #eceef1);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.panel .tools {
  display: none;
  gap: 16px;
  padding: 8px 16px 16px;
  border-bottom: 1px solid var(--line);
}

.panel.unfolded .tools,
.panel section {
  display: grid;
}

.panel section {
  gap: 6px;
}

.panel :is(h2, p) {
  margin: 0;
  font-size: inherit;
  overflow-wrap: anywhere;
}

.panel p {
  color: var(--soft);
  white-space: pre-line;
}

.panel .code {
  color: inherit;
  font:
    700 28px/1.2 ui-monospace,
    monospace;
  letter-spacing: 0.12em;
  user-select: all;
}

.panel [role='status'] {
  color: inherit;
  font-weight: 600;
}

.panel :is(button, a) {
  padding: 8px 12px;
  border: 1px solid var(--line);
  border-radius: 4px;
  background: light-dark(#fff, #26292e);
  color: inherit;
  font: inherit;
  text-align: start;
  text-decoration: none;
  cursor: pointer;
}

.panel :is(button:enabled, a):hover {
  border-color: currentColor;
}

.panel button:disabled {
  background: none;
  color: light-dark(#767c86, #80868f);
  cursor: default;
}

.panel .pair {
  display: grid;
  grid-auto-flow: column;
  gap: 6px;
}

.panel button.fold {
  display: flex;
  justify-content: space-between;
  align-items: center;
  width: 100%;
  height: var(--strip);
  padding: 0 16px;
  border: 0;
  background: none;
}

@media (min-width: 860px) {
  .panel {
    inset: 0 auto 0 calc(100% + 36px);
    width: calc(var(--beside) - 36px);
  }

  .panel .tools {
    display: grid;
    padding: 2px;
    border: 0;
  }

  .panel button.fold {
    display: none;
  }
}

/* Below this there is no room for a tablet beside the panel. */
@media (max-width: 1169px) {
  .panel .size-switch {
    display: none;
  }
}
