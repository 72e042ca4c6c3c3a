.message-sheet {
  color-scheme: light dark;
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  width: 100%;
  max-width: 560px;
  max-height: 92%;
  margin-bottom: 0;
  padding: 16px;
  border: 0;
  border-radius: 20px 20px 0 0;
  font: 15px/21px 'IBMPlexSans-Regular';
  overflow-wrap: anywhere;

  &::backdrop {
    background: #060c168c;
  }
  h1 {
    margin: 0;
    font: 18px/24px 'IBMPlexSans-Medium';
  }
  article {
    overflow-y: auto;
  }
  p {
    margin: 0;
    padding: 12px 0;
    border-bottom: 1px solid #8885;
  }
  span {
    opacity: 0.7;
  }
  pre {
    font: inherit;
    white-space: pre-wrap;
  }
  a,
  button {
    display: block;
    flex: auto;
    margin-top: 8px;
    padding: 12px;
    border: 0;
    border-radius: 12px;
    background: #8882;
    color: light-dark(#0b5fd0, #6db1ff);
    font: inherit;
    outline-offset: -2px;
    cursor: pointer;
  }
  form {
    display: flex;
    gap: 8px;
  }
}
