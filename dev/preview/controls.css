#controls {
  position: absolute;
  top: 0;
  left: 420px;
  width: 350px;
  max-height: 100%;
  overflow-y: auto;
  color: #a3a9b8;
  font: 14px/20px 'Manrope-Medium';
}

#controls h1,
#controls h2 {
  margin: 16px 0 8px;
  color: #f5f7fb;
  font: 16px 'Manrope-ExtraBold';
}

#controls h1 {
  font-size: 21px;
}

#controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 6px;
}

#controls :is(select, input, button) {
  box-sizing: border-box;
  width: 230px;
  padding: 6px 10px;
  border: 1px solid #3a3e4c;
  border-radius: 10px;
  background: #14161d;
  color: #f5f7fb;
  font: inherit;
}

@media (max-width: 799px) {
  #controls {
    display: none;
  }
}
