html {
  --bar-height: 24px;
  background: #26201b;
}

/* The transform makes the body the containing block of the app's fixed-position modals. */
html body {
  height: calc(100% - var(--bar-height));
  transform: translateY(var(--bar-height));
  contain: paint;
}

/* A phone draws no focus ring; the field's own border shows the focus. */
body :is(input, textarea) {
  outline: none;
}

/* On a phone, a covered screen keeps its layout. Without one, a list would render all its rows. */
body [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#dev-panel {
  color: #f7f2ec;
  font:
    14px/20px system-ui,
    sans-serif;
}

#dev-panel * {
  box-sizing: border-box;
  margin: 0;
}

#dev-panel :is(button, input) {
  border: 0;
  border-radius: 8px;
  color: inherit;
  font: inherit;
}

#dev-panel button {
  padding: 8px 12px;
  background: #4a413a;
  cursor: pointer;
}

#dev-panel h1 {
  font-size: 20px;
  line-height: 32px;
}

#dev-panel h2 {
  font-size: 15px;
}

#dev-panel :is(p, span) {
  color: #d0c6bc;
  font-size: 13px;
}

#dev-panel :is(code, b, output) {
  color: #f7b88e;
}

#dev-panel pre {
  white-space: pre-wrap;
}

#dev-panel form {
  display: flex;
  gap: 8px;
}

#dev-panel form input {
  flex: 1;
  min-width: 0;
  padding: 8px 12px;
  background: #1a1715;
}

#dev-panel section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #342e2a;
}

#dev-panel header {
  margin-bottom: 16px;
}

#dev-panel .message {
  display: flex;
  flex-direction: column;
  padding: 6px 12px;
  border-radius: 8px;
  background: #26201b;
  text-align: left;
  overflow-wrap: anywhere;
}

#dev-panel .status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  justify-content: space-between;
  height: var(--bar-height);
  font-size: 12px;
  line-height: var(--bar-height);
  white-space: nowrap;
}

#dev-panel .status-bar > * {
  padding: 0 12px;
  background: none;
}

#dev-panel .banner {
  overflow: hidden;
  text-overflow: ellipsis;
}

#dev-panel .sections {
  position: fixed;
  inset: var(--bar-height) 0 0;
  display: none;
  padding: 16px;
  overflow-y: auto;
  background: #26201b;
}

#dev-panel .sections[data-open='true'] {
  display: block;
}

/* On a desktop, the app keeps a phone's width and the panel stands beside it. */
@media (min-width: 1100px) {
  html {
    --bar-height: 0px;
  }

  html body {
    width: 390px;
    margin-left: calc(50% - 430px);
  }

  #dev-panel .status-bar {
    display: none;
  }

  #dev-panel .sections {
    left: calc(50% - 24px);
    display: block;
    width: 480px;
  }
}
