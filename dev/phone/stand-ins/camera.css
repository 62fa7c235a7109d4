.viewfinder {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: #000;
}

.viewfinder > img,
.viewfinder > video {
  flex: 1;
  min-height: 0;
  width: 100%;
  object-fit: cover;
}

.viewfinder > div:not([hidden]) {
  display: flex;
  gap: 1px;
}

.viewfinder button {
  flex: auto;
  min-height: 48px;
  border: 0;
  background: #26292e;
  color: #fff;
  font:
    14px system-ui,
    sans-serif;
  cursor: pointer;
}

.viewfinder button:hover {
  background: #3b4048;
}
