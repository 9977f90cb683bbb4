.place {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1.5rem 2.5rem;
  margin-top: clamp(1rem, 2vw, 1.5rem);
}
.place-content {
  display: grid;
  gap: 1.5rem;
}
.place-content section > h2 {
  margin-bottom: 0.75rem;
}
.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.6rem;
  margin-top: 0.25rem;
}

.gallery {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  overflow: hidden;
  border-radius: 24px;
}
.gallery a {
  position: relative;
  flex: 1;
  min-height: 5.5rem;
  outline-offset: -3px;
}
.gallery a:first-child {
  flex-basis: 100%;
  min-height: min(52vw, 19rem);
}
.gallery img {
  position: absolute;
  z-index: -1;
  width: 100%;
  height: 100%;
}
.place img {
  background: var(--surface);
  object-fit: cover;
}
.thumbnails {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.thumbnails img {
  display: block;
  width: 6.5rem;
  height: 6.5rem;
  border-radius: 12px;
}

.details {
  padding: 1.25rem 1.25rem 0.4rem;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  background: var(--elevated);
  box-shadow: 0 6px 24px rgb(0 0 0/8%);
}
.open {
  color: var(--success);
}
.closesSoon {
  color: var(--warning);
}
.closed,
.temporarilyClosed {
  color: var(--danger);
}
.actions {
  display: flex;
  gap: 0.6rem;
  margin-block: 0.9rem 0.4rem;
}
.actions .button {
  flex: 1;
  flex-direction: column;
  gap: 0.3rem;
  min-height: 4.5rem;
  border-radius: 16px;
}
.actions svg {
  font-size: 1.35rem;
}
.details li {
  display: flex;
  align-items: center;
  gap: 1rem;
  padding-block: 0.85rem;
}
.details li + li {
  border-top: 1px solid var(--hairline);
}
.details li > svg {
  color: var(--text-muted);
  font-size: 1.15rem;
}
.details table {
  flex: 1;
  border-spacing: 0 0.2rem;
  color: var(--text-muted);
  font-size: 0.9rem;
}
.details th {
  font-weight: inherit;
  text-align: start;
  vertical-align: top;
}
.details [aria-current] {
  color: var(--text);
  font-weight: 600;
}
.details td,
.distance {
  margin-inline-start: auto;
  text-align: end;
  white-space: nowrap;
}

.menu {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 16rem), 1fr));
  gap: 0.85rem;
}
.menu li,
.prompt {
  display: flex;
  padding: 1rem;
  border: 1px solid var(--hairline);
  border-radius: 16px;
}
.menu li {
  flex-direction: column;
}
.menu + .button {
  margin-top: 1.25rem;
}
.price {
  margin-top: auto;
  padding-top: 0.85rem;
}

.prompt {
  flex-wrap: wrap;
  align-items: center;
  gap: 1rem;
}
.prompt div {
  flex: 100 1 13rem;
}
.prompt h2 {
  font-size: 1rem;
}
.prompt .button {
  flex: 1 0 9.5rem;
}

.review {
  display: grid;
  gap: 0.5rem;
  margin-bottom: 1.25rem;
}
.review + .review {
  padding-top: 1.25rem;
  border-top: 1px solid var(--hairline);
}
.review header {
  display: flex;
  align-items: center;
  gap: 0.75rem;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 3rem;
  height: 3rem;
  border-radius: 50%;
  color: var(--on-fill);
  font-weight: 600;
}
.avatar-0 {
  background: #0066d6;
}
.avatar-1 {
  background: #5856d6;
}
.avatar-2 {
  background: #0b7a8a;
}
.avatar-3 {
  background: #c92a65;
}
.avatar-4 {
  background: #96602b;
}
.avatar-5 {
  background: #23803a;
}
.avatar-6 {
  background: #5a6480;
}
.avatar-7 {
  background: #c2410c;
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 0.3rem;
  padding: 0.1rem 0.6rem;
  border-radius: 1rem;
  background: var(--success-tint);
  color: var(--success);
  font-size: 0.8rem;
  font-weight: 600;
}
.user-text {
  width: fit-content;
  white-space: pre-line;
}
.reply {
  padding: 0.75rem 1rem;
  border-radius: 16px;
  background: var(--surface);
}

.stars {
  display: inline-flex;
  gap: 1px;
  color: var(--border);
  font-size: 1.2em;
}
.stars span {
  display: grid;
}
.stars svg {
  grid-area: 1/1;
}
.stars .full,
.stars .half svg + svg {
  color: var(--star);
}
.stars .half svg + svg {
  clip-path: inset(-10% 50% 0 0);
}
[dir='rtl'] .stars .half {
  scale: -1 1;
}

@media (min-width: 56rem) {
  .place {
    grid-template: auto auto 1fr / minmax(0, 1fr) 25rem;
  }
  .place > :first-child {
    grid-column: 1/-1;
  }
  .details {
    grid-area: 2/2/4;
  }
  .gallery {
    display: grid;
    grid-template: 1fr 1fr/3fr;
    grid-auto-columns: 1.4fr 1fr;
    grid-auto-flow: column;
  }
  /* With exactly three photos, the last two share a column. */
  .gallery a:first-child,
  .gallery a:nth-child(2):not(:nth-last-child(2)) {
    grid-row: span 2;
  }
}
