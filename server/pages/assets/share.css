.field input.pin {
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: 0.3em;
  text-align: center;
}

.wide {
  --content-width: 60rem;
}
.fact {
  display: flex;
  gap: 0.5rem;
  margin-top: 0.375rem;
  text-wrap: balance;
}
.fact .icon {
  margin-top: 0.0625rem;
}

.sections {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 1.25rem;
}
.sections h2 {
  margin-bottom: 0.625rem;
}
.sections * + h2 {
  margin-top: 1.25rem;
}

.rows {
  padding-block: 0;
  list-style: none;
}
.rows li,
.file {
  display: flex;
  align-items: center;
  gap: 0.75rem;
}
.rows li {
  padding-block: 0.75rem;
}
.rows li + li {
  border-top: 1px solid var(--border);
}
.rows p {
  flex: 1;
  min-width: 0;
}
.rows b {
  display: block;
  color: var(--text);
  font-weight: 500;
}
.rows small {
  display: block;
  flex: none;
  color: var(--secondary-text);
  font-size: 0.8125rem;
}
.time {
  flex: none;
  width: 3rem;
  color: var(--info);
  font-size: 0.9375rem;
  font-weight: 700;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75rem;
  height: 2.75rem;
  border-radius: 0.75rem;
}
.note {
  white-space: pre-line;
}
.file {
  flex: 1;
  min-width: 0;
  text-decoration: none;
}
.file:hover b {
  text-decoration: underline;
}
.empty {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  color: var(--secondary-text);
  font-size: 0.9375rem;
}

@media screen and (min-width: 48rem) {
  .hero {
    padding: 4rem 0 2.5rem;
  }
  .hero h1 {
    font-size: 2.5rem;
  }
  main.sections {
    grid-template: auto auto 1fr / repeat(2, minmax(0, 1fr));
    gap: 0 1.5rem;
    padding-top: 2rem;
  }
  .sections > * {
    margin-bottom: 1.25rem;
  }
  .notice {
    grid-area: 1 / 1 / auto / -1;
  }
  .running-order {
    grid-area: 2 / 1;
  }
  .documents {
    grid-area: 3 / 1;
  }
  .music {
    grid-area: 2 / 2 / span 2;
  }
}

@media print {
  .sections {
    display: block;
  }
  .sections section {
    margin-top: 1.25rem;
  }
  .sections h2 {
    break-after: avoid;
  }
  .rows li {
    padding-block: 0.375rem;
    break-inside: avoid;
  }
  .tile,
  .file > .icon {
    display: none;
  }
}
