.reference {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1rem 2rem;
  margin-top: 2rem;
}
.reference nav {
  display: flex;
  flex-wrap: wrap;
}
.reference nav a {
  padding: 0.65rem 0.75rem;
  border-radius: 12px;
  text-decoration: none;
}
.reference nav a:hover {
  background: var(--accent-tint);
}
.reference .muted,
.reference details > p,
.reference details > h3 {
  margin-block: 0.75rem;
}
.reference h2 {
  margin-block: 2rem 0.75rem;
}
.reference details,
.reference section {
  margin-bottom: 0.5rem;
  padding-inline: 1rem;
  border: 1px solid var(--border);
  border-radius: 12px;
}
.reference section {
  padding-block: 0.75rem;
}
.reference section:target {
  border-color: var(--accent-text);
}
.reference summary {
  padding-block: 0.7rem;
  cursor: pointer;
}
.reference summary code {
  margin-right: 0.5rem;
}
.reference dl > div {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1rem;
  padding-block: 0.5rem;
  border-top: 1px solid var(--hairline);
}
.reference dt {
  flex: 0 1 16rem;
}
.reference dd {
  flex: 1 1 16rem;
}

.method {
  display: inline-block;
  width: 3.75rem;
  color: var(--warning);
  font-size: 0.8rem;
  font-weight: 700;
}
.method.GET {
  color: var(--accent-text);
}
.method.POST {
  color: var(--success);
}
.method.DELETE {
  color: var(--danger);
}
.required {
  color: var(--warning);
  font-size: 0.8rem;
}

@media (min-width: 56rem) {
  .reference {
    grid-template-columns: 12rem minmax(0, 1fr);
  }
  .reference nav {
    position: sticky;
    top: 1rem;
    flex-direction: column;
  }
}
