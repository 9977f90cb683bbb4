.poster,
.poster-tools {
  display: flex;
  align-items: center;
  max-width: 34rem;
  margin: 1.25rem auto 0;
}
.poster-tools {
  justify-content: space-between;
  gap: 1rem;
}
.poster-tools .button {
  flex: none;
}

/* The poster is black on white in both color schemes, as it is on paper. */
.poster {
  flex-direction: column;
  justify-content: center;
  gap: 0.5rem;
  padding: 2rem 1.25rem;
  border: 10px solid var(--fill);
  border-radius: 32px;
  background: #fff;
  color: #000;
  text-align: center;
  print-color-adjust: exact;
}
.poster .pin {
  box-shadow: none;
}
.poster .code {
  width: min(100%, 20rem);
  aspect-ratio: 1;
  image-rendering: pixelated;
}
.poster a {
  color: inherit;
}
.poster .brand {
  margin-top: 1.25rem;
}

@page {
  margin: 12mm;
}
@media print {
  .site-header,
  .site-footer,
  .poster-tools {
    display: none;
  }
  .poster {
    max-width: none;
    height: 100vh;
    margin: 0;
  }
  .poster .code {
    width: 45vh;
  }
}
