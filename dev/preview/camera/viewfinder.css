.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.viewfinder[data-uncropped='true'] {
  object-fit: contain;
}

.viewfinder[data-torch='true'] {
  filter: brightness(1.25);
}
