#panel {
  position: fixed;
  inset: 0 0 auto;
  z-index: 1;

  .strip {
    display: block;
    width: 100%;
    height: var(--strip);
    border: 0;
    background: #fdf0de;
    color: #7a3f03;
    font:
      600 12px system-ui,
      sans-serif;
    white-space: nowrap;
  }

  .strip[aria-expanded='false'] + .controls {
    display: none;
  }

  .controls {
    box-sizing: border-box;
    max-height: calc(var(--phone-height) * 0.8);
    padding: 16px;
    overflow: auto;
    background: #ccd8de;
  }

  h1 {
    margin: 0 0 8px;
    font-size: 20px;
  }

  h2 {
    margin: 0 0 4px;
    font-size: 14px;
  }

  .warning,
  section {
    margin: 0 0 10px;
    padding: 10px 14px;
    border-radius: 10px;
    background: #fff;
  }

  .warning {
    background: #fdf0de;
    color: #7a3f03;
  }

  section p {
    margin: 4px 0;
    color: #4d595e;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 32px;
  }

  select,
  section button {
    min-height: 28px;
    border: 1px solid #b5c3c9;
    border-radius: 6px;
    background: #f3f7f9;
    color: inherit;
    font: inherit;
  }

  select {
    width: 160px;
  }

  section button {
    width: 100%;
    margin: 3px 0;
    cursor: pointer;
  }
}

@media (min-width: 800px) {
  #panel {
    inset: var(--phone-top) auto auto calc(50vw + 55px);
    width: 320px;

    .strip {
      display: none;
    }

    .strip[aria-expanded] + .controls {
      display: block;
      max-height: var(--phone-height);
      padding: 0;
      background: none;
    }
  }
}
