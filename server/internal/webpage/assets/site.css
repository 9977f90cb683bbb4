.hero,
.features {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 18rem), 1fr));
  gap: 1.25rem;
}
.hero {
  align-items: center;
  gap: 2rem 3rem;
  margin-block: clamp(2rem, 6vw, 4rem);
}
.hero h1 {
  font-size: clamp(2.1rem, 5vw, 3.4rem);
}
.hero p {
  margin-block: 1rem 1.5rem;
  font-size: 1.2rem;
}
.hero .illustration {
  height: clamp(13rem, 30vw, 23rem);
}
.hero .pin {
  font-size: clamp(1.3rem, 3vw, 1.9rem);
  translate: 0 -90%;
}
.hero .pin:nth-child(even) {
  translate: 0 110%;
}
.hero .pin:nth-child(3) {
  scale: 1.5;
  translate: 0 -20%;
}
.features li {
  padding: 1.5rem;
  border-radius: 24px;
  background: var(--surface);
}
.features h2 {
  margin-block: 1rem 0.25rem;
}

.notice {
  display: grid;
  justify-items: center;
  gap: 1rem;
  max-width: 30rem;
  margin: clamp(2rem, 8vh, 5rem) auto 0;
  text-align: center;
}
.notice .illustration {
  width: 100%;
  margin-bottom: 0.75rem;
}
.notice code {
  padding: 0.75rem 1.25rem;
  border-radius: 12px;
  background: var(--surface);
}

.document {
  max-width: 42rem;
  margin: clamp(1.5rem, 5vw, 3.5rem) auto 0;
}
.document .lead {
  margin-top: 0.75rem;
  color: var(--text-muted);
  font-size: 1.15rem;
}
.document h2,
.document .button {
  margin-block: 2rem 0.5rem;
}
.document ul {
  list-style: disc;
}
.document ol:lang(fa) {
  list-style: persian;
}
.document li {
  margin-block: 0.5rem;
  margin-inline-start: 1.4rem;
}
.document li::marker {
  color: var(--accent-text);
}
