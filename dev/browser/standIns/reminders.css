.picker input {
  box-sizing: border-box;
  width: calc(100% - 32px);
  min-height: 46px;
  margin: 8px 16px 16px;
  padding: 0 12px;
  border: 1px solid #7f8c91;
  border-radius: 10px;
  font: inherit;
  font-size: 18px;
}

.notification {
  position: fixed;
  top: calc(var(--phone-top) + 8px);
  left: calc(var(--phone-left) + 8px);
  z-index: 2;
  display: flex;
  width: calc(var(--phone-width) - 16px);
  border-radius: 18px;
  background: #f6f7f8;
  box-shadow: 0 6px 28px #0006;

  button {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  button:first-child {
    flex: 1;
    min-height: 64px;
    padding: 10px 0 10px 62px;
    background: url('../favicon.svg') 13px 13px / 38px no-repeat;
    text-align: left;
    overflow-wrap: anywhere;
  }

  button:last-child {
    width: 44px;
    font-size: 22px;
  }

  strong {
    display: block;
    font-size: 15px;
  }
}
