.photo-grid {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 3px;
}

.library-picture {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  overflow: hidden;
  object-fit: cover;
  border-radius: 4px;
  background: var(--well);
  font-size: 10px;
}

.photo-drop {
  display: grid;
  gap: 10px;
  padding: 10px;
  border: 1px dashed var(--line);
  border-radius: 10px;
  text-align: center;
}

.photo-picker h2 {
  text-align: center;
}

.photo-picker .photo-grid {
  grid-template-columns: repeat(auto-fill, minmax(96px, 1fr));
  margin-top: 12px;
}

.photo-picker label {
  position: relative;
}

.photo-picker label input {
  position: absolute;
  right: 4px;
  bottom: 4px;
  width: 22px;
  min-height: 22px;
}

/* The viewer asks for a light status bar, which a browser has no way to hear. */
body:has([data-testid='photo-viewer']) .status-bar {
  color: #ffffff;
}
