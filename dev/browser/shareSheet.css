.share-sheet[open] {
  display: grid;
  gap: 16px;
  width: 326px;
  padding: 16px;
  border: 1px solid #3a3b42;
  border-radius: 18px;
  background: #23242b;
  font: 15px system-ui;
}

.share-sheet::backdrop {
  background: rgb(0 0 0 / 60%);
}

.share-sheet img {
  width: 100%;
  border-radius: 8px;
}

.share-sheet a {
  color: #9cc7ff;
  overflow-wrap: anywhere;
}

.share-sheet button {
  min-height: 44px;
  border: 0;
  border-radius: 12px;
  background: #3a3b42;
  font: inherit;
}
